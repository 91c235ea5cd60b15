import { type Account, DEMO_SITE } from "@rtgo/client";
import { type BattlefieldFeature, type BattlefieldId, destination } from "@rtgo/shared";

const NAME = "Miribel woods";

/** Metres east and north of the site's centre. */
type Offset = [east: number, north: number];

function coords(...offsets: Offset[]): BattlefieldFeature["coords"] {
  return offsets.map(([east, north]) => {
    const { lat, lng } = destination(destination(DEMO_SITE, 90, east), 0, north);
    return [lng, lat];
  });
}

// prettier-ignore
const FEATURES: Omit<BattlefieldFeature, "id">[] = [
  { kind: "area", name: "Play area", category: "zone", color: "#007a5a",
    coords: coords([-190, -130], [-200, 110], [-90, 250], [130, 230], [205, 60], [170, -180], [-40, -250]) },
  { kind: "area", name: "Marsh", category: "hazard", color: "#dc2626",
    coords: coords([60, -70], [140, -50], [150, -130], [80, -150]) },
  { kind: "path", name: "North path", category: "route", color: "#1264a3",
    coords: coords([-70, -190], [-130, -70], [-110, 60], [-20, 130], [70, 185]) },
  { kind: "point", name: "Base camp", category: "base", color: "#1264a3", coords: coords([-70, -190]) },
  { kind: "point", name: "Flag", category: "objective", color: "#dc2626", coords: coords([70, 185]) },
];

/** The account's own copy of the demo's battlefield, drawn if it has none. */
export async function ownBattlefield({ api }: Pick<Account, "api">): Promise<BattlefieldId> {
  const drawn = (await api.listBattlefields()).items.find(({ name }) => name === NAME);
  if (drawn) return drawn.id;
  const features = FEATURES.map((feature, index) => ({ ...feature, id: `demo-${index}` }));
  const body = { name: NAME, centerLat: DEMO_SITE.lat, centerLng: DEMO_SITE.lng, features };
  return (await api.createBattlefield({ body })).id;
}
