import { forward } from "./mgrs";
import type { LatLng } from "./sphere";

export const COORDINATE_FORMATS = ["decimal", "minutes", "mgrs"] as const;
export type CoordinateFormat = (typeof COORDINATE_FORMATS)[number];

export const isOnMgrsGrid = ({ lat }: LatLng): boolean => lat >= -80 && lat <= 84;

function toMinutes(degrees: number, positive: string, negative: string, digits: number): string {
  // Rounded first, so that 59.9996' carries into the degrees.
  const thousandths = Math.round(Math.abs(degrees) * 60_000);
  const whole = String(Math.floor(thousandths / 60_000)).padStart(digits, "0");
  const minutes = ((thousandths % 60_000) / 1000).toFixed(3).padStart(6, "0");
  return `${degrees < 0 ? negative : positive} ${whole}° ${minutes}'`;
}

/**
 * To about a metre: "48.39210, 2.63120", "N 48° 23.526' E 002° 37.872'" or "31U DP 72698 59947".
 * Near the poles, where the grid ends, MGRS gives way to decimal degrees.
 */
export function formatCoordinates(point: LatLng, format: CoordinateFormat = "decimal"): string {
  const { lat, lng } = point;
  if (format === "minutes") return `${toMinutes(lat, "N", "S", 2)} ${toMinutes(lng, "E", "W", 3)}`;
  if (format === "mgrs" && isOnMgrsGrid(point)) {
    return forward([lng, lat]).replace(/(..)(\d{5})(\d{5})$/, " $1 $2 $3");
  }
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
