import type { TFunction } from "i18next";
import { formatSpeed, initials } from "../../format";
import { onceEach, TONE_COLORS, type MapPin, type PinChip } from "../../map";
import { avatarColorOf } from "../../theme";
import type { PlacedTeammate, Teammate } from "./team";

type Phrase =
  | Exclude<PlacedTeammate["presence"], "current">
  | "moving"
  | "still"
  | "lowBattery"
  | "batteryLevel"
  | "percent";

const phrasesOf = onceEach((_t: TFunction) => new Map<string, string>());

/** Translated once, since every fix of every player asks for the same few. */
function phrase(t: TFunction, name: Phrase, percent = 0): string {
  const known = phrasesOf(t);
  const key = `${name} ${percent}`;
  const text = known.get(key) ?? t(`live.player.${name}`, { percent });
  known.set(key, text);
  return text;
}

export const playerPinId = ({ id }: Pick<Teammate, "id">) => `player-${id}`;

export const playerName = ({ isMe, player }: Teammate, t: TFunction) =>
  isMe ? t("live.you") : player.displayName;

/** "Moving", "Still", "Stale", "Lost" or "Paused". */
export function stateWord(
  { presence, moving }: Pick<PlacedTeammate, "presence" | "moving">,
  t: TFunction,
): string {
  if (presence !== "current") return phrase(t, presence);
  return phrase(t, moving ? "moving" : "still");
}

/** The state, the speed of someone who moves, and the battery, for a screen reader. */
function statusParts(teammate: PlacedTeammate, t: TFunction): string[] {
  const { speedMps, batteryPct } = teammate.position;
  const parts = [stateWord(teammate, t)];
  if (teammate.moving && speedMps !== null) parts.push(formatSpeed(speedMps));
  if (batteryPct === null) return parts;
  const battery = teammate.lowBattery ? "lowBattery" : "batteryLevel";
  return [...parts, phrase(t, battery, batteryPct)];
}

function colorOf({ presence, player }: PlacedTeammate): string {
  if (presence === "current") return avatarColorOf(player.username) ?? TONE_COLORS.accent;
  return presence === "stale" ? TONE_COLORS.warning : TONE_COLORS.neutral;
}

export function playerPin(teammate: PlacedTeammate, t: TFunction): MapPin {
  const { position, presence, lowBattery } = teammate;
  const label = playerName(teammate, t);
  const chips: PinChip[] = [];
  if (presence !== "current") {
    chips.push({
      text: stateWord(teammate, t),
      tone: presence === "stale" ? "warning" : "neutral",
    });
  }
  if (lowBattery)
    chips.push({
      text: phrase(t, "percent", position.batteryPct ?? 0),
      tone: "danger",
    });
  return {
    id: playerPinId(teammate),
    at: { lat: position.lat, lng: position.lng },
    symbol: { kind: "player", initials: initials(teammate.player.displayName), state: presence },
    color: colorOf(teammate),
    label,
    chips,
    lowBattery,
    // A phone that stands still reports its last course, or noise.
    headingDeg: (teammate.moving ? position.headingDeg : null) ?? undefined,
    inTrouble: lowBattery || presence === "stale" || presence === "lost",
    highlighted: teammate.isMe,
    description: [label, ...statusParts(teammate, t)].join(", "),
  };
}
