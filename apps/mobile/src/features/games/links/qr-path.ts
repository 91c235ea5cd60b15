import { toQR } from "toqr";

/** The standard's clear margin, in modules. */
const QUIET_ZONE = 4;
/** Level M, which still reads with 15% of it under glare. */
const ERROR_CORRECTION = 0;

/** A QR code as an SVG path in a square of `size` units, its margin included. */
export function qrPath(text: string): { size: number; path: string } {
  const modules = toQR(text, ERROR_CORRECTION);
  const width = Math.sqrt(modules.length);
  const squares = Array.from(modules, (isDark, at) =>
    isDark ? `M${QUIET_ZONE + (at % width)} ${QUIET_ZONE + Math.floor(at / width)}h1v1h-1z` : "",
  );
  return { size: width + 2 * QUIET_ZONE, path: squares.join("") };
}
