import type { Game, Participant } from "@rtgo/shared";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { space } from "../../../theme";
import { Avatar, Button, ButtonRow, ListRow, Text } from "../../../ui";
import type { Invitee, Managing } from "./use-managing";

interface ApproveAllProps {
  game: Game;
  requests: Participant[];
  managing: Managing;
}

/** Says what an approval does, above the requests. */
export function ApproveAll({ game: { placesLeft }, requests, managing }: ApproveAllProps) {
  const { t } = useTranslation();
  const invitations = requests.flatMap(({ invitation }) => invitation ?? []);
  const notes = [
    invitations.some(({ byLink }) => byLink) && t("invitations.requests.makesFriends"),
    placesLeft === 0 && t("invitations.requests.full"),
    placesLeft &&
      placesLeft < requests.length &&
      t("invitations.requests.tooFew", { count: placesLeft }),
  ].filter(Boolean);
  return (
    <View style={styles.block}>
      {notes.length > 0 && (
        <Text variant="secondary" color="secondaryText">
          {notes.join(" ")}
        </Text>
      )}
      {requests.length > 1 && (
        <Button
          label={t("invitations.requests.approveAll", { count: requests.length })}
          variant="success"
          busy={managing.busy}
          onPress={() => managing.approve(invitations)}
        />
      )}
    </View>
  );
}

export function RequestRow({ person, invitation, managing }: Invitee & { managing: Managing }) {
  const { t } = useTranslation();
  const name = person.displayName;
  const why = t(`invitations.roster.${invitation.byLink ? "byLink" : "late"}`);
  return (
    <View testID={`participant-${person.id}`}>
      <ListRow
        leading={<Avatar person={person} />}
        title={name}
        subtitle={[person.username && `@${person.username}`, why].filter(Boolean).join(" · ")}
      />
      <View style={styles.block}>
        <ButtonRow>
          <Button
            label={t("invitations.requests.approve")}
            aria-label={t("invitations.requests.approveOne", { name })}
            variant="secondary"
            size="small"
            disabled={managing.busy}
            onPress={() => managing.approve([invitation])}
          />
          <Button
            label={t("invitations.refusal.confirm")}
            aria-label={t("invitations.requests.refuseOne", { name })}
            variant="plainDanger"
            size="small"
            disabled={managing.busy}
            onPress={() => managing.remove({ person, invitation })}
          />
        </ButtonRow>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.sm },
});
