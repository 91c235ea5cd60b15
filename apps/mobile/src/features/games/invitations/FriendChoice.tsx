import { hasMove, meaningOf, type Participant, type Person } from "@rtgo/shared";
import { useTranslation } from "react-i18next";
import { Avatar, Chip, ChipRow, ChoiceRow, ListRow } from "../../../ui";

interface FriendChoiceProps {
  person: Person;
  /** Set when they are in the game already. */
  state: Participant["state"] | undefined;
  checked: boolean;
  onChange(checked: boolean): void;
}

export function FriendChoice({ person, state, checked, onChange }: FriendChoiceProps) {
  const { t } = useTranslation();
  const row = { leading: <Avatar person={person} />, title: person.displayName };
  if (!state || hasMove("invite", state)) {
    const toggle = () => onChange(!checked);
    return (
      <ChoiceRow
        {...row}
        subtitle={`@${person.username}`}
        multiple
        checked={checked}
        onPress={toggle}
      />
    );
  }
  return (
    <ListRow {...row}>
      <ChipRow>
        <Chip
          tone={meaningOf({ state }).holdsPlace ? "success" : "neutral"}
          label={t(`invitations.invite.state.${state}`)}
        />
      </ChipRow>
    </ListRow>
  );
}
