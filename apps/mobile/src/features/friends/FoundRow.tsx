import type { FoundUser } from "@rtgo/shared";
import { useTranslation } from "react-i18next";
import { useAccount } from "../../client-context";
import { Chip, ChipRow, Text } from "../../ui";
import { relationOf } from "../people/relation";
import { ChangeButton } from "./ChangeButton";
import { PersonRow } from "./PersonRow";

export function FoundRow({ person, onPress }: { person: FoundUser; onPress(): void }) {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const { friendship, homePlaceLabel, distanceKm: km } = person;
  const relation = friendship && relationOf(friendship, userId);
  const distance = km ? t("friends.search.km", { km }) : t("friends.search.close");

  const action =
    relation === "accepted" || relation === "outgoing" ? (
      <ChipRow>
        <Chip
          tone={relation === "accepted" ? "neutral" : "warning"}
          label={t(relation === "accepted" ? "friends.friend" : "friends.pending")}
        />
      </ChipRow>
    ) : (
      // Asking someone who has already asked accepts their request.
      <ChangeButton
        person={person}
        variant={relation ? "success" : undefined}
        label={t(relation ? "friends.accept" : "friends.add")}
        write={(api) => api.requestFriend({ body: { userId: person.id } })}
      />
    );
  return (
    <PersonRow person={person} onPress={onPress} action={action}>
      {km !== null && (
        <Text variant="secondary" color="mutedText">
          {[homePlaceLabel?.split(",")[0], distance].filter(Boolean).join(" · ")}
        </Text>
      )}
    </PersonRow>
  );
}
