import { forward, inverse, toPoint } from "./mgrs";
import { isOnMgrsGrid } from "./format-coordinates";
import { type LatLng, wrapLng } from "./sphere";

export const COORDINATE_PROBLEMS = {
  latitude_too_large: "A latitude is at most 90. Put the latitude first, or add N or S and E or W.",
  longitude_too_large: "A longitude is at most 180.",
  minutes_too_large: "Minutes and seconds are less than 60.",
  sign_and_letter: "Use either a minus sign or a letter such as S or W, not both.",
  one_coordinate: "That reads as one number. Give a latitude and a longitude, like 45.76, 4.84.",
  unclear_coordinates: "Write coordinates like 45.76, 4.84 or 48°24'N 2°42'E or 31U DP 726 599.",
  mgrs_digits: "An MGRS reference ends in two groups of equal length, each of 2 to 5 digits.",
  mgrs_square: "That MGRS zone has no such square. Check the letters.",
  link_without_point: "That link names no single point. Open it, and copy the coordinates.",
} as const;
export type CoordinateProblem = keyof typeof COORDINATE_PROBLEMS;

type Parsed = LatLng | CoordinateProblem;

const NUMBER = String.raw`\d+(?:\.\d+)?`;
const SIGNED = `(-?${NUMBER})`;
const ANGLE = new RegExp(
  `^([+-]?) ?(${NUMBER})(?: ?°|(?: ?[°:] ?| )(${NUMBER})(?: ?'|(?: ?[':] ?| )(${NUMBER})(?: ?")?)?)?$`,
);
const MGRS = /^(\d{1,2}) ?([A-Z]) ?([A-Z]{2}) ?(\d+)(?: (\d+))?$/;

/** A link's pin comes before the middle of its view, which may be far from the pin. */
const LINK_POINTS = [
  `.*!3d${SIGNED}!4d${SIGNED}`,
  `[?&]mlat=${SIGNED}&mlon=${SIGNED}`,
  `[?&](?:q|query|destination|daddr|coordinate)=(?:loc:)?${SIGNED},[ +]*${SIGNED}[ +]*(?:$|[&#(])`,
  `/(?:place|search)/${SIGNED},[ +]*${SIGNED}(?:$|[/?])`,
  `geo:(?!0,0\\?)${SIGNED}, ?${SIGNED}`,
  `[?&]ll=${SIGNED},${SIGNED}`,
  `[?&]lat=${SIGNED}&(?:lon|lng)=${SIGNED}`,
  `[#&]map=[\\d.]+/${SIGNED}/${SIGNED}`,
  `/@${SIGNED},${SIGNED}`,
].map((pattern) => new RegExp(pattern, "i"));

/** A route has several points, and Yandex puts the longitude first. */
const MISLEADING_LINK = /\/dir\/[^?]|\/directions\?.*route=|\/\/(?:\w+\.)?yandex\./i;

function checked(lat: number, lng: number): Parsed {
  if (Math.abs(lat) > 90) return "latitude_too_large";
  return Math.abs(lng) > 180 ? "longitude_too_large" : { lat, lng };
}

function parseLink(link: string): Parsed {
  if (MISLEADING_LINK.test(link)) return "link_without_point";
  const text = link.replace(/%2C/gi, ",").replace(/%20|%2B/gi, " ");
  const found = LINK_POINTS.map((pattern) => pattern.exec(text)).find(Boolean);
  return found ? checked(Number(found[1]), Number(found[2])) : "link_without_point";
}

function parseMgrs([, zone, band, square, first = "", second = ""]: string[]): Parsed {
  const digits = first + second;
  const isEven = second ? first.length === second.length : digits.length % 2 === 0;
  if (!isEven || digits.length < 4 || digits.length > 10) return "mgrs_digits";
  const letters = `${Number(zone)}${band}${square}`;
  try {
    // The library takes any letters, and answers with a place in another zone.
    const [west, south, east, north] = inverse(letters + digits);
    const isInSquare = [south, north].some((lat) =>
      [west, east].map(wrapLng).some((lng) => {
        const found = isOnMgrsGrid({ lat, lng }) ? forward([lng, lat], 1) : "";
        return found.replace(/^0/, "").startsWith(letters);
      }),
    );
    const [lng, lat] = toPoint(letters + digits);
    return isInSquare ? { lat, lng: wrapLng(lng) } : "mgrs_square";
  } catch {
    return "mgrs_square";
  }
}

function parseAngle(text: string, letter = ""): number | CoordinateProblem {
  const [, sign, ...found] = ANGLE.exec(text.replace(/^[ ,;/]+|[ ,;/]+$/g, "")) ?? [];
  const parts = found.filter(Boolean);
  if (parts.length === 0 || parts.slice(0, -1).join("").includes(".")) return "unclear_coordinates";
  if (sign === "-" && letter) return "sign_and_letter";
  const [degrees = 0, minutes = 0, seconds = 0] = parts.map(Number);
  if (minutes >= 60 || seconds >= 60) return "minutes_too_large";
  const size = degrees + minutes / 60 + seconds / 3600;
  return sign === "-" || /[SW]/.test(letter) ? -size : size;
}

function joinAngles(lat: number | CoordinateProblem, lng: number | CoordinateProblem): Parsed {
  if (typeof lat === "string") return lat;
  return typeof lng === "string" ? lng : checked(lat, lng);
}

/** The letters say which is the latitude. Both stand before their numbers, or both after. */
function parseLettered(text: string): Parsed {
  const letters = text.match(/[NSEW]/g) ?? [];
  const pieces = text.split(/[NSEW]/);
  const angles = pieces[0] === "" ? pieces.slice(1) : pieces[2] === "" ? pieces.slice(0, 2) : [];
  const lat = letters.findIndex((letter) => /[NS]/.test(letter));
  const lng = letters.findIndex((letter) => /[EW]/.test(letter));
  if (letters.length !== 2 || lat < 0 || lng < 0) return "unclear_coordinates";
  const angle = (index: number) => parseAngle(angles[index] ?? "", letters[index]);
  return joinAngles(angle(lat), angle(lng));
}

function parsePair(typed: string): Parsed {
  const text = typed.includes(".") ? typed : typed.replace(/(\d),(?=\d)/g, "$1.");
  if (/^[+-]?\d+\.\d+°?$/.test(text)) return "one_coordinate";
  if (/[NSEW]/.test(text)) return parseLettered(text);
  const gap = [/[,;/]/, / (?=[+-]?[\d.]+ ?°)/].find((each) => each.test(text)) ?? " ";
  const [lat = "", lng = "", ...more] = text.split(gap);
  // "48° 24'" is one angle and not two, and "45,76 4.84" is not 45° and 76° 4.84'.
  const formOf = (angle: string) => `${angle.includes("°")} ${angle.match(/[\d.]+/g)?.length}`;
  if (more.length > 0 || formOf(lat) !== formOf(lng)) return "unclear_coordinates";
  return joinAngles(parseAngle(lat), parseAngle(lng));
}

const tidy = (typed: string) =>
  typed
    .replace(/[º˚]/g, "°")
    .replace(/[′’‘´`]/g, "'")
    .replace(/[″“”]|''/g, '"')
    .replace(/[\u2010-\u2015\u2212]/g, "-")
    .normalize("NFKC")
    .toUpperCase()
    .replace(/^\s*LAT(?:ITUDE)?[:=]?(.*?)[,;]?\s*(?:LNG|LON(?:G|GITUDE)?)[:=]?/, "$1;")
    .replace(/[\s()[\]\u200B-\u200F]+/g, " ")
    .trim()
    .replace(/[.,;]$/, "");

/**
 * The point that was typed or pasted, or why it is not taken. Null if the text is no attempt at
 * coordinates. Nothing is guessed, since a wrong place is worse than none.
 */
export function parseCoordinates(typed: string): Parsed | null {
  if (/\b(?:geo:|https?:\/\/)|\.[a-z]{2,}\//i.test(typed)) return parseLink(typed.trim());
  const text = tidy(typed);
  const mgrs = MGRS.exec(text);
  if (mgrs) return parseMgrs(mgrs);
  const isPostcode = /^[A-Z]{0,2}\d+(?:[ -]\d+[A-Z]{0,2})?$/.test(text);
  if (isPostcode || !/\d/.test(text)) return null;
  if (/^[\d .,;:/°'"+NSEWO-]+$/.test(text)) return parsePair(text);
  return /\d ?°|\d[.,]\d{2}|\d{6} \d{7}/.test(text) ? "unclear_coordinates" : null;
}
