import { useNavigation } from "@react-navigation/native";
import { type AgendaEntry, clashesWith } from "@rtgo/client";
import { isOpen, isPlayer, phaseOf } from "@rtgo/shared";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { space } from "../../theme";
import { Chip, ChipRow, ListRow } from "../../ui";
import { ACTIVITY_ICONS } from "./activity-icons";
import { formatSpan } from "./game-time";
import { AnswerChips } from "./invitations/AnswerChips";
import { WaitingChip } from "./invitations/WaitingChip";
import { JoinButton } from "./JoinButton";
import { wordMeeting } from "./meeting-text";
import { PhaseChip } from "./PhaseChip";
import { useMayJoin } from "./use-may-join";

interface GameRowProps {
  entry: AgendaEntry;
  /** The games that it may clash with. */
  agenda: AgendaEntry[];
  now: number;
}

export function GameRow({ entry: { game, invitation }, agenda, now }: GameRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const phase = phaseOf(game, now);
  const [clashing] = isOpen(phase) && isPlayer(invitation) ? clashesWith(game, agenda, now) : [];
  const where = [formatSpan(game), game.battlefield?.name].filter(Boolean).join(" · ");
  const meeting = isOpen(phase) && wordMeeting(game, t);
  const mayJoin = useMayJoin(game, now);
  return (
    <View testID={`game-${game.id}`}>
      <ListRow
        bold
        chevron
        icon={ACTIVITY_ICONS[game.activityType]}
        title={game.title}
        subtitle={meeting ? `${where}\n${meeting}` : where}
        onPress={() => navigation.navigate("GameDetail", { gameId: game.id })}
      >
        <View style={styles.chips}>
          <ChipRow>
            <PhaseChip phase={phase} />
            {!invitation && <Chip tone="accent" label={t("games.youOrganize")} />}
            {isOpen(phase) && <AnswerChips entry={{ game, invitation }} />}
            {clashing && (
              <Chip
                tone="warning"
                label={t("invitations.clash.title", { title: clashing.title })}
              />
            )}
            {invitation?.waiting && <WaitingChip />}
          </ChipRow>
        </View>
      </ListRow>
      {mayJoin && isPlayer(invitation) && (
        <View style={styles.join}>
          <JoinButton game={game} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { marginTop: space.xs },
  join: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
