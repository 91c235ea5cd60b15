import { darkColors, lightColors } from "../theme/colors";

const light = {
  dark: false,
  land: "#f1f2ea",
  water: "#c5dcec",
  border: "#9aa392",
  minorGrid: "#e2e5d8",
  majorGrid: "#c3c9b6",
  /** The halo that parts a line, a pin or a label from what is beneath. */
  casing: "#ffffff",
  ink: "#111827",
  accuracy: lightColors.accentText,
};

export type MapPalette = typeof light;

const dark: MapPalette = {
  dark: true,
  land: "#1f2522",
  water: "#101b26",
  border: "#5b665e",
  minorGrid: "#28302b",
  majorGrid: "#3c4740",
  casing: "#0d0f12",
  ink: "#f9fafb",
  accuracy: darkColors.accentText,
};

export const MAP_PALETTES = { light, dark };

/** Fills that stand out on both palettes and on street tiles. */
export const PIN_COLORS = {
  red: "#dc2626",
  orange: "#ea580c",
  yellow: "#facc15",
  green: "#15803d",
  blue: "#2563eb",
  purple: "#9333ea",
  grey: "#6b7280",
} as const;

const { accent, success, warning, danger } = lightColors;
/** The theme's fills, which are the same in light and dark. */
export const TONE_COLORS = { accent, success, warning, danger, neutral: "#4b5563" };

/** Black or white, whichever has the greater WCAG contrast on a `#rrggbb` fill. */
export function inkOn(fill: string): string {
  const channel = (at: number) => (Number.parseInt(fill.slice(at, at + 2), 16) / 255) ** 2.2;
  const luminance = 0.2126 * channel(1) + 0.7152 * channel(3) + 0.0722 * channel(5);
  return luminance > 0.18 ? "#000000" : "#ffffff";
}

export const AREA_OPACITY = 0.18;
export const CIRCLE_OPACITY = 0.12;

export const withOpacity = (color: string, opacity: number): string =>
  color +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, "0");
