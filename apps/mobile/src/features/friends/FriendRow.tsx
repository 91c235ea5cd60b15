import type { Friendship, LivePosition } from "@rtgo/shared";
import { useTranslation } from "react-i18next";
import { useAccount } from "../../client-context";
import { ButtonRow, Chip, ChipRow } from "../../ui";
import { relationOf } from "../people/relation";
import { ChangeButton } from "./ChangeButton";
import { FriendStatus } from "./FriendStatus";
import { PersonRow } from "./PersonRow";

interface FriendRowProps {
  friendship: Friendship;
  /** Known only of a friend who is in a live game with the user. */
  position?: LivePosition;
  onPress(): void;
}

export function FriendRow({ friendship, position, onPress }: FriendRowProps) {
  const { t } = useTranslation();
  const relation = relationOf(friendship, useAccount().userId);
  const { id, person } = friendship;
  const answers = relation === "incoming" && (
    <ButtonRow>
      <ChangeButton
        person={person}
        variant="success"
        label={t("friends.accept")}
        write={(api) => api.acceptFriend({ params: { id } })}
      />
      <ChangeButton
        person={person}
        variant="secondary"
        label={t("friends.decline")}
        write={(api) => api.declineFriend({ params: { id } })}
      />
    </ButtonRow>
  );
  return (
    <PersonRow person={person} onPress={onPress} action={answers} stacked>
      <ChipRow>
        {relation === "accepted" ? (
          position ? (
            <FriendStatus position={position} />
          ) : (
            <Chip label={t("friends.friend")} />
          )
        ) : (
          <Chip tone="warning" label={t("friends.pending")} />
        )}
      </ChipRow>
    </PersonRow>
  );
}
