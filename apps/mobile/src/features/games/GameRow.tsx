import { useNavigation } from "@react-navigation/native";
import type { AgendaEntry } from "@rtgo/client";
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
import { PhaseChip } from "./PhaseChip";

export function GameRow({ entry: { game, invitation }, now }: { entry: AgendaEntry; now: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const phase = phaseOf(game, now);
  return (
    <View testID={`game-${game.id}`}>
      <ListRow
        bold
        chevron
        icon={ACTIVITY_ICONS[game.activityType]}
        title={game.title}
        subtitle={[formatSpan(game), game.battlefield?.name].filter(Boolean).join(" · ")}
        onPress={() => navigation.navigate("GameDetail", { gameId: game.id })}
      >
        <View style={styles.chips}>
          <ChipRow>
            <PhaseChip phase={phase} />
            {!invitation && <Chip tone="accent" label={t("games.youOrganize")} />}
            {isOpen(phase) && <AnswerChips entry={{ game, invitation }} />}
            {invitation?.waiting && <WaitingChip />}
          </ChipRow>
        </View>
      </ListRow>
      {phase === "live" && isPlayer(invitation) && (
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
