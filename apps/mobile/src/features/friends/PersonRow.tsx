import type { Person } from "@rtgo/shared";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { space, useLargeText } from "../../theme";
import { Avatar, ListRow } from "../../ui";

interface PersonRowProps {
  person: Person;
  onPress?(): void;
  /** Beside the row and not inside it, since a button can't hold another. */
  action?: ReactNode;
  /** Puts the action under the row, as large text always does. */
  stacked?: boolean;
  children?: ReactNode;
}

export function PersonRow({ person, onPress, action, stacked, children }: PersonRowProps) {
  const { t } = useTranslation();
  const below = useLargeText() || stacked;
  return (
    <View role="listitem" style={!below && styles.row}>
      <View style={!below && styles.person}>
        <ListRow
          bold
          leading={<Avatar person={person} />}
          title={person.displayName}
          subtitle={t("users.handle", { username: person.username })}
          onPress={onPress}
        >
          {children}
        </ListRow>
      </View>
      {action ? <View style={below ? styles.below : styles.beside}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  person: { flex: 1 },
  beside: { paddingRight: space.lg },
  below: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
