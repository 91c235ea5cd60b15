import { type ActivityType, type Answer, MINUTE } from "@rtgo/shared";
import type { CastName } from "./cast";

export interface ScriptedGame {
  organizer: CastName;
  title: string;
  activityType: ActivityType;
  notes?: string;
  onBattlefield?: true;
  /** Everyone meets at the battlefield's base camp, this long before the start. */
  meetsEarlyMs?: number;
  /** Days from today and the hour, in this machine's zone. A game without it is live now. */
  starts?: { inDays: number; hour: number };
  /** The teammates take these before the stand-in user answers. */
  places?: number;
  /** Nobody is invited. Its link is the way in. */
  byLink?: true;
  /** What the stand-in user has answered. */
  answer?: Answer;
  /** What the organizer did after that. */
  afterwards?: "moved" | "cancelled";
}

/** One invitation in each state that is worth seeing. The live game comes last, as the newest news. */
export const GAMES: ScriptedGame[] = [
  {
    organizer: "heron",
    title: "Club open day",
    activityType: "airsoft",
    notes: "Park by the barn. Eye protection can be borrowed.",
    starts: { inDays: 12, hour: 10 },
    places: 24,
    byLink: true,
  },
  {
    organizer: "badger",
    title: "Boat trip on the Saône",
    activityType: "boat_fishing",
    starts: { inDays: 11, hour: 8 },
    places: 4,
    answer: "accepted",
  },
  {
    organizer: "otter",
    title: "Dawn fishing on the Rhône",
    activityType: "boat_fishing",
    starts: { inDays: 5, hour: 6 },
    answer: "declined",
  },
  {
    organizer: "lynx",
    title: "Night exercise",
    activityType: "search_and_rescue",
    starts: { inDays: 6, hour: 21 },
    answer: "accepted",
    afterwards: "cancelled",
  },
  {
    organizer: "lynx",
    title: "Paintball league, round 2",
    activityType: "paintball",
    starts: { inDays: 3, hour: 10 },
    answer: "accepted",
  },
  {
    organizer: "otter",
    title: "Search drill in the woods",
    activityType: "search_and_rescue",
    notes: "Bring a whistle and a head torch.",
    onBattlefield: true,
    meetsEarlyMs: 30 * MINUTE,
    starts: { inDays: 9, hour: 9 },
    answer: "accepted",
    afterwards: "moved",
  },
  {
    // It clashes with the paintball game.
    organizer: "badger",
    title: "Ridge hike",
    activityType: "hiking",
    notes: "About 14 km. Bring lunch and two litres of water.",
    starts: { inDays: 3, hour: 11 },
  },
  {
    organizer: "falcon",
    title: "Capture the flag",
    activityType: "airsoft",
    notes:
      "Everyone else in this game is simulated. Open Team on the map to simulate your own walk.",
    onBattlefield: true,
  },
];
