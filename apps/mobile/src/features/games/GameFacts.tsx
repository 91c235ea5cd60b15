import { distanceM, type Game, isOpen, MINUTE, phaseOf } from "@rtgo/shared";
import type { TFunction } from "i18next";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Flag from "lucide-react-native/icons/flag";
import MapPin from "lucide-react-native/icons/map-pin";
import Users from "lucide-react-native/icons/users";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useMe } from "../../client-context";
import { formatDistance, formatRelative } from "../../format";
import { space } from "../../theme";
import { ACTIVITY_ICONS } from "./activity-icons";
import { Fact } from "./Fact";
import { formatSpan, inGameZone } from "./game-time";
import { PlacesFacts } from "./invitations/PlacesFacts";
import { wordMeeting } from "./meeting-text";

/** The home area is rounded to about this, so anything nearer would be false precision. */
const HOME_AREA_M = 1500;

function howSoon(game: Game, now: number, t: TFunction) {
  const phase = phaseOf(game, now);
  if (!isOpen(phase)) return null;
  const start = Date.parse(game.liveStartedAt ?? game.startAt);
  const relative = formatRelative(start, now);
  // `now` moves once a minute, so seconds would stand still.
  if (phase === "live") {
    return now - start < MINUTE ? t("games.justStarted") : t("games.startedAgo", { ago: relative });
  }
  if (Math.abs(now - start) < MINUTE) return t("games.dueNow");
  return start > now ? t("games.starts", { soon: relative }) : t("games.wasDue", { ago: relative });
}

function whoIsGoing({ othersGoing: { count, first, toReconfirm } }: Game, t: TFunction) {
  if (toReconfirm > 0) {
    const going =
      count > toReconfirm && t("invitations.roster.count.going", { count: count - toReconfirm });
    return [going, t("invitations.roster.count.reconfirm", { count: toReconfirm })]
      .filter(Boolean)
      .join(", ");
  }
  const names = first.map(({ displayName }) => displayName);
  if (count > names.length) {
    return t("games.going.more", { names: names.join(", "), count: count - names.length });
  }
  const last = names.pop();
  if (last === undefined) return t("games.going.nobody");
  if (names.length === 0) return t("games.going.one", { name: last });
  return t("games.going.few", { names: names.join(", "), last });
}

function useDistanceFromHome({ battlefield }: Game) {
  const { t } = useTranslation();
  const { homeLat, homeLng } = useMe();
  if (!battlefield || homeLat === null || homeLng === null) return null;
  const place = { lat: battlefield.centerLat, lng: battlefield.centerLng };
  const metres = distanceM({ lat: homeLat, lng: homeLng }, place);
  if (metres < HOME_AREA_M) return t("games.nearHome");
  return t("games.fromHome", { distance: formatDistance(metres) });
}

interface GameFactsProps {
  game: Game;
  now: number;
  /** A card sums up who is going, where Game detail lists them and adds the distance. */
  on: "card" | "detail";
}

export function GameFacts({ game, now, on }: GameFactsProps) {
  const { t } = useTranslation();
  const inZone = inGameZone(game);
  const meeting = wordMeeting(game, t);
  const meetInZone = game.meetAt && inGameZone({ ...game, startAt: game.meetAt, endAt: null });
  const distance = useDistanceFromHome(game);
  return (
    <View style={styles.facts}>
      <Fact
        icon={CalendarDays}
        text={formatSpan(game)}
        more={[inZone && t("games.inZone", inZone), howSoon(game, now, t)]}
      />
      {meeting && (
        <Fact icon={Flag} text={meeting} more={[meetInZone && t("games.inZone", meetInZone)]} />
      )}
      <Fact
        icon={ACTIVITY_ICONS[game.activityType]}
        text={t(`games.activity.${game.activityType}`)}
      />
      {game.battlefield && (
        <Fact icon={MapPin} text={game.battlefield.name} more={[on === "detail" && distance]} />
      )}
      <PlacesFacts game={game} now={now} />
      {on === "card" && <Fact icon={Users} text={whoIsGoing(game, t)} />}
    </View>
  );
}

const styles = StyleSheet.create({ facts: { gap: space.xs } });
