import { type Category, SECOND } from "@rtgo/shared";
import type { Offset } from "./offset";

/** Something that holds for the last `forMs` of every `everyMs`. */
interface Spell {
  everyMs: number;
  forMs: number;
}

export interface Role {
  callSign: string;
  /** The middle of its patrol, from the middle of the field. */
  post: Offset;
  speedMps: number;
  /** Where the battery starts. It loses a percent a minute, and is then swapped. */
  batteryPct: number;
  rests?: Spell;
  losesSignal?: Spell;
}

export const CAST = {
  falcon: { callSign: "Falcon", post: [-55, 175], speedMps: 1.6, batteryPct: 92 },
  badger: {
    callSign: "Badger",
    post: [70, 100],
    speedMps: 1.3,
    batteryPct: 71,
    rests: { everyMs: 90 * SECOND, forMs: 45 * SECOND },
  },
  otter: {
    callSign: "Otter",
    post: [-50, -95],
    speedMps: 1.5,
    batteryPct: 58,
    // Long enough to turn stale on the others' maps.
    losesSignal: { everyMs: 180 * SECOND, forMs: 100 * SECOND },
  },
  lynx: { callSign: "Lynx", post: [85, -20], speedMps: 2.8, batteryPct: 14 },
  heron: { callSign: "Heron", post: [45, -235], speedMps: 1.1, batteryPct: 83 },
} satisfies Record<string, Role>;

export type CastName = keyof typeof CAST;

export const holds = (spell: Spell | undefined, elapsedMs: number): boolean =>
  spell !== undefined && elapsedMs % spell.everyMs >= spell.everyMs - spell.forMs;

export const RADIO_LINES = [
  "On a laptop? Open Team on the map and turn on “Simulate my walk”.",
  "Moving up along the north path.",
  "Holding at the rally point.",
  "All clear on the east side.",
  "Watch the marsh, it is deeper than it looks.",
  "Flag in sight. Regroup on me.",
  "Taking two minutes for water.",
  "Heading back to base.",
];

export const MARKERS: { name: string; category: Category; at: Offset }[] = [
  { name: "Regroup here", category: "rally", at: [0, 280] },
  { name: "Fallen tree", category: "hazard", at: [10, 60] },
  { name: "Supply crate", category: "objective", at: [-5, -160] },
];
