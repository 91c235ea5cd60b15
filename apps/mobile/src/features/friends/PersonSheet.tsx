import type { Person } from "@rtgo/shared";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Divider, Sheet } from "../../ui";
import { PersonActions } from "./PersonActions";
import { PersonRow } from "./PersonRow";
import { ReportForm } from "./ReportForm";
import type { FriendshipRef } from "./standing";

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
          <PersonRow person={person} />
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
