import type { FeatureKind } from "@rtgo/shared";
import { type Coord, type Found, toCoord } from "./shape";
import { childOf, findAll, textOf, type XmlElement } from "./xml";

type Styles = Map<string, XmlElement>;

const CONTAINERS = ["kml", "document", "folder"];
const COLOR_SOURCES: Record<FeatureKind, string[]> = {
  point: ["iconstyle"],
  path: ["linestyle"],
  area: ["polystyle", "linestyle"],
};

const linkedStyle = (element: XmlElement | undefined, styles: Styles) =>
  styles.get(textOf(element, "styleurl").replace(/^#/, ""));

/** A style map holds a style for rest and one for hover, each in place or by its id. */
function restingStyle(style: XmlElement | undefined, styles: Styles) {
  if (style?.name !== "stylemap") return childOf(style, "style") ?? style;
  const pair = style.children.find((each) => textOf(each, "key") === "normal");
  const resting = childOf(pair, "style") ?? linkedStyle(pair, styles);
  return childOf(resting, "style") ?? resting;
}

/** KML writes alpha, blue, green and red. White is its default, and means no tint. */
function toColor(text: string): string | undefined {
  const [, blue, green, red] =
    /^#?[\da-f]{2}([\da-f]{2})([\da-f]{2})([\da-f]{2})$/i.exec(text) ?? [];
  const color = red ? `#${red}${green}${blue}` : undefined;
  return color?.toLowerCase() === "#ffffff" ? undefined : color;
}

function colorOf(placemark: XmlElement, kind: FeatureKind, styles: Styles) {
  const own = childOf(placemark, "style") ?? childOf(placemark, "stylemap");
  const applied = [own, linkedStyle(placemark, styles)].map((each) => restingStyle(each, styles));
  return COLOR_SOURCES[kind]
    .flatMap((source) => applied.map((style) => childOf(style, source)))
    .filter((source) => textOf(source, "fill") !== "0")
    .map((source) => toColor(textOf(source, "color")))
    .find(Boolean);
}

function coordsOf(geometry: XmlElement): Coord[] {
  if (geometry.name === "track") {
    return findAll(geometry, "coord")
      .filter(({ text }) => text.trim())
      .map(({ text }) => toCoord(...text.trim().split(/\s+/, 2)));
  }
  const text = findAll(geometry, "coordinates")[0]?.text ?? "";
  // Google Earth allows spaces around the commas, so files have them.
  const tuples = text.replace(/\s+/g, " ").replace(/ ?, ?/g, ",").trim().split(" ");
  return tuples.filter(Boolean).map((tuple) => {
    const numbers = tuple.split(",");
    return numbers.length > 3 ? toCoord() : toCoord(numbers[0], numbers[1]);
  });
}

const hasCoordinates = (geometry: XmlElement) =>
  findAll(geometry, "coordinates", "coord").some(({ text }) => text.trim());

function readPlacemark(placemark: XmlElement, name: string, styles: Styles): Found[] {
  const geometries = findAll(
    placemark,
    "point",
    "linestring",
    "linearring",
    "polygon",
    "track",
  ).filter(hasCoordinates);
  const colors = new Map<FeatureKind, string | undefined>();
  const shape = (kind: FeatureKind, geometry: XmlElement): Found => {
    if (!colors.has(kind)) colors.set(kind, colorOf(placemark, kind, styles));
    return { name, kind, coords: coordsOf(geometry), color: colors.get(kind) };
  };
  const found = geometries.flatMap((geometry): Found[] => {
    const isOneFix = geometry.name === "track" && findAll(geometry, "coord").length === 1;
    if (geometry.name === "point" || isOneFix) return [shape("point", geometry)];
    if (geometry.name !== "polygon") return [shape("path", geometry)];
    const area = shape("area", childOf(geometry, "outerboundaryis") ?? geometry);
    return childOf(geometry, "innerboundaryis") ? [area, { name, reason: "hole" }] : [area];
  });
  if (found.length > 0) return found;
  const reason = textOf(placemark, "address") ? "address_without_coordinates" : "no_coordinates";
  return [{ name, reason }];
}

/** What has no name takes that of its folder. */
function readElement(element: XmlElement, folderName: string, styles: Styles): Found[] {
  const ownName = textOf(element, "name") || textOf(element, "address");
  const name = ownName || folderName;
  if (element.name === "placemark") return readPlacemark(element, name, styles);
  if (element.name === "networklink") return [{ name, reason: "link_to_another_file" }];
  if (element.name.endsWith("overlay")) return [{ name, reason: "picture" }];
  if (!CONTAINERS.includes(element.name)) return [];
  return element.children.flatMap((child) => readElement(child, name, styles));
}

export function readKml(root: XmlElement): Found[] {
  const styles: Styles = new Map();
  for (const style of findAll(root, "style", "stylemap", "cascadingstyle")) {
    const id = style.attributes.id ?? style.attributes["kml:id"];
    if (id) styles.set(id, style);
  }
  return readElement(root, "", styles);
}
