import { type Account, DEMO_SITE } from "@rtgo/client";
import type { BattlefieldFeature, BattlefieldId } from "@rtgo/shared";
import { type Offset, shifted } from "./offset";

const NAME = "Miribel woods";

const BASE_CAMP: Offset = [-60, -205];

export const MEETING_POINT = { label: "Base camp", ...shifted(DEMO_SITE, BASE_CAMP) };

const coords = (...offsets: Offset[]): BattlefieldFeature["coords"] =>
  offsets.map((offset) => shifted(DEMO_SITE, offset)).map(({ lat, lng }) => [lng, lat]);

// prettier-ignore
const FEATURES: Omit<BattlefieldFeature, "id">[] = [
  { kind: "area", name: "Play area", category: "zone", color: "#007a5a",
    coords: coords([-125, -170], [-130, 120], [-70, 250], [85, 240], [130, 70], [120, -200], [-30, -250]) },
  { kind: "area", name: "Marsh", category: "hazard", color: "#dc2626",
    coords: coords([45, -120], [105, -105], [110, -170], [55, -180]) },
  { kind: "path", name: "North path", category: "route", color: "#1264a3",
    coords: coords(BASE_CAMP, [-110, -100], [-95, 50], [-5, 110], [45, 210]) },
  { kind: "point", name: "Base camp", category: "base", color: "#1264a3", coords: coords(BASE_CAMP) },
  { kind: "point", name: "Flag", category: "objective", color: "#dc2626", coords: coords([45, 210]) },
];

/** The account's own copy of the demo's battlefield, drawn if it has none. */
export async function ownBattlefield({ api }: Pick<Account, "api">): Promise<BattlefieldId> {
  const drawn = (await api.listBattlefields()).items.find(({ name }) => name === NAME);
  if (drawn) return drawn.id;
  const features = FEATURES.map((feature, index) => ({ ...feature, id: `demo-${index}` }));
  const body = { name: NAME, centerLat: DEMO_SITE.lat, centerLng: DEMO_SITE.lng, features };
  return (await api.createBattlefield({ body })).id;
}
