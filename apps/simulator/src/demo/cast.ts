import { SECOND } from "@rtgo/shared";

/** Something that holds for the last `forMs` of every `everyMs`. */
interface Spell {
  everyMs: number;
  forMs: number;
}

export interface Role {
  callSign: string;
  speedMps: number;
  /** Where the battery starts. It loses a percent a minute, and is then swapped. */
  batteryPct: number;
  rests?: Spell;
  losesSignal?: Spell;
}

export const CAST = {
  falcon: { callSign: "Falcon", speedMps: 1.6, batteryPct: 92 },
  badger: {
    callSign: "Badger",
    speedMps: 1.3,
    batteryPct: 71,
    rests: { everyMs: 90 * SECOND, forMs: 45 * SECOND },
  },
  otter: {
    callSign: "Otter",
    speedMps: 1.5,
    batteryPct: 58,
    // Long enough to turn stale on the others' maps.
    losesSignal: { everyMs: 180 * SECOND, forMs: 100 * SECOND },
  },
  lynx: { callSign: "Lynx", speedMps: 2.8, batteryPct: 14 },
  heron: { callSign: "Heron", speedMps: 1.1, batteryPct: 83 },
} satisfies Record<string, Role>;

export type CastName = keyof typeof CAST;

export const holds = (spell: Spell | undefined, elapsedMs: number): boolean =>
  spell !== undefined && elapsedMs % spell.everyMs >= spell.everyMs - spell.forMs;

export const RADIO_LINES = [
  "Moving up along the north path.",
  "Holding at the rally point.",
  "All clear on the east side.",
  "Watch the marsh, it is deeper than it looks.",
  "Flag in sight. Regroup on me.",
  "Taking two minutes for water.",
  "Heading back to base.",
];

export const MARKERS = [
  { name: "Regroup here", category: "rally" },
  { name: "Fallen tree", category: "hazard" },
  { name: "Supply crate", category: "objective" },
] as const;
