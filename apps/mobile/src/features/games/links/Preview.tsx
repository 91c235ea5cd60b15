import type { GamePreview } from "@rtgo/shared";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Users from "lucide-react-native/icons/users";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { space } from "../../../theme";
import { Text } from "../../../ui";
import { ACTIVITY_ICONS } from "../activity-icons";
import { Fact } from "../Fact";
import { formatSpan, inGameZone } from "../game-time";
import { TITLE_SCALE } from "../GameHeading";

/** A game as someone sees it who is not in it. */
export function Preview({ game, byline }: { game: GamePreview; byline: string | null }) {
  const { t } = useTranslation();
  const { activityType, going, placesLeft } = game;
  const inZone = inGameZone(game);
  const places =
    placesLeft === 0
      ? t("links.full")
      : placesLeft !== null && t("links.placesLeft", { count: placesLeft });
  return (
    <View style={styles.preview}>
      {byline ? (
        <Text variant="secondary" color="secondaryText">
          {byline}
        </Text>
      ) : null}
      <Text role="heading" variant="heading" maxFontSizeMultiplier={TITLE_SCALE}>
        {game.title}
      </Text>
      <Fact
        icon={CalendarDays}
        text={formatSpan(game)}
        more={[inZone && t("games.inZone", inZone), game.state === "live" && t("games.phase.live")]}
      />
      <Fact icon={ACTIVITY_ICONS[activityType]} text={t(`games.activity.${activityType}`)} />
      <Fact
        icon={Users}
        text={going > 0 ? t("games.goingCount", { count: going }) : t("links.nobody")}
        more={[places]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ preview: { gap: space.sm } });
