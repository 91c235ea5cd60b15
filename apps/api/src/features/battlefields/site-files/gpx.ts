import type { FeatureKind } from "@rtgo/shared";
import { type Found, toCoord } from "./shape";
import { childOf, findAll, textOf, type XmlElement } from "./xml";

/** GPX has no colours of its own. Garmin names one, and others give digits, some with alpha first. */
function colorOf(element: XmlElement): string | undefined {
  const [found] = findAll(childOf(element, "extensions"), "color", "displaycolor");
  const text = found?.text.trim() ?? "";
  const digits = /^#?(?:[\da-f]{2})?([\da-f]{6})$/i.exec(text)?.[1];
  if (digits) return `#${digits}`;
  return /^(?!transparent)[a-z]+$/i.test(text) ? (Bun.color(text, "hex") ?? undefined) : undefined;
}

/** A track's segments stay apart, since nobody walked the gap between them. */
function partsOf(element: XmlElement): XmlElement[][] {
  if (element.name === "wpt") return [[element]];
  if (element.name === "rte") return [findAll(element, "rtept")];
  return findAll(element, "trkseg").map((segment) => findAll(segment, "trkpt"));
}

export function readGpx(root: XmlElement): Found[] {
  const title = textOf(childOf(root, "metadata"), "name") || textOf(root, "name");
  return findAll(root, "wpt", "rte", "trk").flatMap((element): Found[] => {
    const name = textOf(element, "name") || title;
    const kind: FeatureKind = element.name === "wpt" ? "point" : "path";
    const color = colorOf(element);
    const parts = partsOf(element).filter((points) => points.length > 0);
    if (parts.length === 0) return [{ name, reason: "no_coordinates" }];
    return parts.map((points) => {
      const coords = points.map(({ attributes }) => toCoord(attributes.lon, attributes.lat));
      return { name, kind, color, coords };
    });
  });
}
