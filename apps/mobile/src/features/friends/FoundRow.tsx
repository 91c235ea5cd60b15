import type { FoundUser } from "@rtgo/shared";
import { useTranslation } from "react-i18next";
import { useAccount } from "../../client-context";
import { Chip, ChipRow, Text } from "../../ui";
import { standingOf } from "../people/relation";
import { ChangeButton } from "./ChangeButton";
import { PersonRow } from "./PersonRow";

export function FoundRow({ person, onPress }: { person: FoundUser; onPress(): void }) {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const { friendship, homePlaceLabel, distanceKm: km } = person;
  const standing = friendship && standingOf(friendship, userId);
  const distance = km ? t("friends.search.km", { km }) : t("friends.search.close");

  const action =
    standing === "accepted" || standing === "outgoing" ? (
      <ChipRow>
        <Chip
          tone={standing === "accepted" ? "neutral" : "warning"}
          label={t(standing === "accepted" ? "friends.friend" : "friends.pending")}
        />
      </ChipRow>
    ) : (
      // Asking someone who has already asked accepts their request.
      <ChangeButton
        person={person}
        variant={standing ? "success" : undefined}
        label={t(standing ? "friends.accept" : "friends.add")}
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
