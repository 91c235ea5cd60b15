import type { Person } from "@rtgo/shared";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { space } from "../../theme";
import { Divider, Sheet, Text } from "../../ui";
import { PersonActions } from "./PersonActions";
import type { FriendshipRef } from "./relation";
import { ReportForm } from "./ReportForm";

interface PersonSheetProps {
  /** Null while the sheet is closed. */
  person: Person | null;
  /** Adds "Remove friend" or "Withdraw request". */
  friendship?: FriendshipRef | null;
  onClose(): void;
  /** The opening screen's own rows, above the common ones. */
  children?: ReactNode;
}

/** What can be done about someone: remove, block or report. */
export function PersonSheet({ person, ...rest }: PersonSheetProps) {
  return person && <OpenSheet key={person.id} person={person} {...rest} />;
}

function OpenSheet({
  person,
  friendship,
  onClose,
  children,
}: PersonSheetProps & { person: Person }) {
  const { t } = useTranslation();
  const [reporting, setReporting] = useState(false);
  const name = person.displayName;
  return (
    <Sheet
      open
      flush
      title={reporting ? t("friends.report.title", { name }) : name}
      onClose={onClose}
    >
      {reporting ? (
        <ReportForm person={person} onSent={onClose} />
      ) : (
        <>
          <Text color="mutedText" style={styles.handle}>
            {t("users.handle", { username: person.username })}
          </Text>
          <Divider />
          {children}
          <PersonActions
            person={person}
            friendship={friendship}
            onReport={() => setReporting(true)}
            onDone={onClose}
          />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  handle: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
