import {
  boundsAround,
  boundsOf,
  boundsOverlap,
  type GameBattlefield,
  type GeoBounds,
  type LatLng,
  type MapFileInfo,
  type Tile,
  tileBounds,
} from "@rtgo/shared";

const MARGIN_M = 1000;
const MAX_SAVED_TILES = 2000;

function withMargin(points: LatLng[]): GeoBounds[] {
  const box = boundsOf(points);
  if (!box) return [];
  const around = (lng: number) =>
    [box.south, box.north].map((lat) => boundsAround({ lat, lng }, MARGIN_M));
  const corners = [...around(box.west), ...around(box.east)].flatMap((each) => [
    { lat: each.south, lng: each.west },
    { lat: each.north, lng: each.east },
  ]);
  return [boundsOf([...points, ...corners]) ?? box];
}

/** The battlefield and the meeting point, each with a kilometre around it. */
export function areasToSave(battlefield: GameBattlefield | null, meetingPoint: LatLng | null) {
  const drawn = battlefield?.features.flatMap(({ coords }) => coords) ?? [];
  if (battlefield && drawn.length === 0) drawn.push([battlefield.centerLng, battlefield.centerLat]);
  return [
    ...withMargin(drawn.map(([lng, lat]) => ({ lat, lng }))),
    ...withMargin(meetingPoint ? [meetingPoint] : []),
  ];
}

const quartersOf = ({ z, x, y }: Tile): Tile[] =>
  [0, 1, 2, 3].map((part) => ({ z: z + 1, x: 2 * x + (part % 2), y: 2 * y + (part >> 1) }));

/**
 * The tiles to save, the widest first, so that a part of them is already a map. None where the file
 * does not reach. A very large area goes without its closest zooms.
 */
export function tilesToSave(file: MapFileInfo, areas: GeoBounds[]): Tile[] {
  const covered = areas.filter((area) => boundsOverlap(area, file.bounds));
  function isWanted(tile: Tile) {
    const bounds = tileBounds(tile);
    return (
      boundsOverlap(bounds, file.bounds) && covered.some((each) => boundsOverlap(bounds, each))
    );
  }
  const tiles: Tile[] = [];
  let level = [{ z: 0, x: 0, y: 0 }].filter(isWanted);
  for (let z = 0; z <= file.maxZoom && tiles.length + level.length <= MAX_SAVED_TILES; z++) {
    if (z >= file.minZoom) tiles.push(...level);
    level = level.flatMap(quartersOf).filter(isWanted);
  }
  return tiles;
}
