import { useNavigation } from "@react-navigation/native";
import type { AgendaEntry } from "@rtgo/client";
import { type Invitation, meaningOf } from "@rtgo/shared";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { makeStyles, space } from "../../../theme";
import { Pressable } from "../../../ui";
import { DirectionsButton } from "../DirectionsButton";
import { GameFacts } from "../GameFacts";
import { GameHeading } from "../GameHeading";
import { AnswerPanel } from "./AnswerPanel";
import { useMarkSeen } from "./use-mark-seen";

interface InvitationCardProps {
  entry: AgendaEntry;
  now: number;
  inView: boolean;
  onAnswer(): void;
}

function occasionOf(invitation: Invitation | null) {
  if (invitation?.needsReconfirm) return "changedIt";
  return invitation?.askedAgain && meaningOf(invitation).awaitsAnswer ? "askedAgain" : "invitedYou";
}

/** Enough to decide on, with the answer one tap away. */
export function InvitationCard({ entry, now, inView, onAnswer }: InvitationCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { game, invitation } = entry;
  useMarkSeen(inView ? invitation : null);
  const name = game.organizer?.displayName ?? t("games.deletedAccount");
  const byline = t(`invitations.${occasionOf(invitation)}`, { name });
  return (
    <View testID={`game-${game.id}`}>
      <Pressable
        role="button"
        style={({ pressed }) => [styles.summary, pressed && styles.pressed]}
        onPress={() => navigation.navigate("GameDetail", { gameId: game.id })}
      >
        <GameHeading game={game} now={now} byline={byline} variant="title" />
        <GameFacts game={game} now={now} on="card" />
      </Pressable>
      <View style={styles.answer}>
        <AnswerPanel entry={entry} on="card" onAnswer={onAnswer} />
        {game.meetingPoint && <DirectionsButton to={game.meetingPoint} />}
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  summary: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
  pressed: { backgroundColor: colors.pressed },
  answer: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.lg },
}));
