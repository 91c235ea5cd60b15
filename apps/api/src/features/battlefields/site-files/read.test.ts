import { expect, test } from "bun:test";
import { LIMITS } from "@rtgo/shared";
import { zipSync } from "fflate";
import { readSiteFile } from "./read";

const read = (content, name = "Old quarry.kml") => readSiteFile(Buffer.from(content), name);
const kml = (inner) =>
  `<kml xmlns="http://www.opengis.net/kml/2.2"><Document>${inner}</Document></kml>`;
const placemark = (name, inner) => `<Placemark><name>${name}</name>${inner}</Placemark>`;
const geometry = (tag, text) => `<${tag}><coordinates>${text}</coordinates></${tag}>`;
const POINT = geometry("Point", "4.84,45.76,0");
const segment = (...points) => segmentOf(points);
const segmentOf = (points) =>
  `<trkseg>${points.map(([lng, lat]) => `<trkpt lat="${lat}" lon="${lng}"/>`).join("")}</trkseg>`;
const fields = ({ features }, ...keys) =>
  features.map((one) => keys.map((key) => one[key]).join(" "));

test("KML keeps its names, shapes and colours", () => {
  const ring = (text) => geometry("LinearRing", text);
  const site = read(
    kml(`
      <StyleMap id="both"><Pair><key>highlight</key><styleUrl>#no</styleUrl></Pair>
        <Pair><key>normal</key><styleUrl>#rest</styleUrl></Pair></StyleMap>
      <Style id="rest"><LineStyle><color>ff112233</color></LineStyle>
        <PolyStyle><color>7f00ff00</color></PolyStyle></Style>
      ${placemark("<![CDATA[Gate & hut]]>", POINT)}
      <Folder>${placemark("Creek", `<styleUrl>#both</styleUrl>${geometry("LineString", "1, 2, 0\n3, 4, 0")}`)}</Folder>
      ${placemark(
        "Wood",
        `<styleUrl>#both</styleUrl><Polygon><innerBoundaryIs>${ring("0,0 0,.1 .1,0")}</innerBoundaryIs>
        <outerBoundaryIs>${ring("0,0 0,1 1,1 0,0")}</outerBoundaryIs></Polygon>`,
      )}`),
  );
  expect(fields(site, "kind", "name", "color", "coords")).toEqual([
    "point Gate & hut #dc2626 4.84,45.76",
    "path Creek #332211 1,2,3,4",
    "area Wood #00ff00 0,0,0,1,1,1",
  ]);
  expect(site.skipped).toEqual([{ name: "Wood", reason: "hole" }]);
});

test("a KML track is a path, or a point if it stayed in one place", () => {
  const track = (...fixes) =>
    `<gx:Track>${fixes.map((fix) => `<gx:coord>${fix}</gx:coord>`).join("")}</gx:Track>`;
  const site = read(
    kml(
      placemark(
        "Day",
        `<gx:MultiTrack>${track("1 2 0", "3 4 0")}${track("5 6 0")}</gx:MultiTrack>`,
      ),
    ),
  );
  expect(fields(site, "kind", "coords")).toEqual(["path 1,2,3,4", "point 5,6"]);
});

test("what is skipped is named, with its reason", () => {
  const site = read(
    kml(`
      ${placemark("Shop", "<address>1 High Street</address><Point><coordinates/></Point>")}
      ${placemark("Swapped", geometry("Point", "45,120"))}
      ${placemark("Commas", geometry("Point", "4,84,45,76"))}
      ${placemark("Stub", geometry("LineString", "1,2"))}
      <GroundOverlay><name>Plan</name></GroundOverlay><NetworkLink><name>More</name></NetworkLink>`),
  );
  expect(site.features).toEqual([]);
  expect(site.skipped.map(({ name, reason }) => `${name} ${reason}`)).toEqual([
    "Shop address_without_coordinates",
    "Swapped invalid_coordinates",
    "Commas invalid_coordinates",
    "Stub too_few_points",
    "Plan picture",
    "More link_to_another_file",
  ]);
});

test("GPX with no namespace, named .kml, gives a path for each segment", () => {
  const color = "<extensions><gpxx:DisplayColor>Magenta</gpxx:DisplayColor></extensions>";
  const segments = segment([1, 2], [3, 4]) + segment([5, 6], [7, 8]);
  const site = read(`<gpx><trk><name>Walk</name>${color}${segments}</trk></gpx>`);
  expect(fields(site, "kind", "name", "color", "coords")).toEqual([
    "path Walk #ff00ff 1,2,3,4",
    "path Walk #ff00ff 5,6,7,8",
  ]);
});

test("a missing name comes from the folder or the file, and a long one is shortened", () => {
  const inFolder = `<Folder><name>Hides</name>${placemark("", POINT)}</Folder>`;
  const site = read(kml(placemark(" ", POINT) + inFolder + placemark("🌲".repeat(100), POINT)));
  expect(fields(site, "name")).toEqual(["Old quarry", "Hides", `${"🌲".repeat(39)}…`]);
});

const forest = kml(placemark("Forêt", POINT));
test.each([
  ["UTF-16", Buffer.from(`\uFEFF${forest}`, "utf16le")],
  ["Latin-1", Buffer.from(`<?xml version="1.0" encoding="ISO-8859-1"?>${forest}`, "latin1")],
  ["a KMZ", zipSync({ "files/a.png": new Uint8Array(9), "doc.kml": Buffer.from(forest) })],
])("%s reads the same", (_, bytes) => {
  expect(fields(read(bytes), "name", "coords")).toEqual(["Forêt 4.84,45.76"]);
});

test.each([
  ["only links to another", kml("<NetworkLink><Link><href>more.kml</href></Link></NetworkLink>")],
  ["not a KML, KMZ or GPX", "<html><p>Sign in"],
  ["cut off", forest.slice(0, -30)],
  ["cut off", zipSync({ "doc.kml": Buffer.from(forest) }).slice(0, 60)],
  ["at most 10 MB", zipSync({ "doc.kml": new Uint8Array(LIMITS.siteFileBytes + 1) }, { level: 1 })],
])("a refusal says %p", (message, content) => expect(() => read(content)).toThrow(message));

test("a long track is simplified to fit, and keeps its ends and its one detour", () => {
  const points = Array.from({ length: 30_001 }, (_, i) => [i / 1e5, i === 12_345 ? 0.001 : 0]);
  const [{ coords }] = read(`<gpx><trk>${segmentOf(points)}</trk></gpx>`).features;
  expect(coords.length).toBeLessThan(LIMITS.verticesPerBattlefield);
  for (const index of [0, 12_345, 30_000]) expect(coords).toContainEqual(points[index]);
});

test("features past the limit are skipped, and all are counted", () => {
  const site = read(kml(placemark("Tree", POINT).repeat(1200)));
  expect([site.features.length, site.skipped.length, site.skippedCount]).toEqual([500, 500, 700]);
  expect(site.skipped[0].reason).toBe("too_many_features");
});
