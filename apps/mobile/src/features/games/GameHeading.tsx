import { type Game, phaseOf } from "@rtgo/shared";
import { StyleSheet, View } from "react-native";
import { space } from "../../theme";
import { Avatar, Text } from "../../ui";
import { PhaseChip } from "./PhaseChip";

/** A title starts large, and at twice that would fill a small phone by itself. */
export const TITLE_SCALE = 1.8;

interface GameHeadingProps {
  game: Game;
  now: number;
  /** Says who the game is from. */
  byline: string;
  variant: "title" | "heading";
}

export function GameHeading({ game, now, byline, variant }: GameHeadingProps) {
  return (
    <View style={styles.heading}>
      <View style={styles.from}>
        {game.organizer && <Avatar person={game.organizer} size={28} />}
        <Text variant="secondary" color="secondaryText" style={styles.byline}>
          {byline}
        </Text>
        {phaseOf(game, now) === "live" && <PhaseChip phase="live" />}
      </View>
      <Text
        role={variant === "heading" ? "heading" : undefined}
        variant={variant}
        maxFontSizeMultiplier={TITLE_SCALE}
      >
        {game.title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: space.sm },
  from: { flexDirection: "row", alignItems: "center", gap: space.sm },
  byline: { flex: 1 },
});
