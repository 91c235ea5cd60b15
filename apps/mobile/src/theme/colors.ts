const fills = {
  accent: "#1264a3",
  success: "#007a5a",
  danger: "#dc2626",
  onFill: "#ffffff",
  warning: "#f59e0b",
  onWarning: "#000000",
  backdrop: "rgba(0, 0, 0, 0.4)",
};

export const lightColors = {
  ...fills,
  page: "#ffffff",
  field: "#f9fafb",
  pressed: "#f3f4f6",
  selected: "#eff6ff",
  band: "#111827",
  onBand: "#ffffff",
  text: "#111827",
  secondaryText: "#374151",
  mutedText: "#59616e",
  border: "#e5e7eb",
  /** The outline of a control, which must stand out from the page where a divider need not. */
  outline: "#8b93a1",
  accentText: "#1264a3",
  successGround: "#ecfdf5",
  successText: "#00664b",
  warningGround: "#fffbeb",
  warningText: "#92400e",
  errorGround: "#fef2f2",
  errorText: "#b91c1c",
  toast: "#111827",
  onToast: "#ffffff",
  toastAction: "#7ab8ee",
};

export type Colors = typeof lightColors;

export const darkColors: Colors = {
  ...fills,
  page: "#1a1d21",
  field: "#222529",
  pressed: "#2c2f33",
  selected: "#1e3a5f",
  band: "#0d0f12",
  onBand: "#e5e7eb",
  text: "#e5e7eb",
  secondaryText: "#d1d5db",
  mutedText: "#a7aeba",
  border: "#374151",
  outline: "#6b7280",
  accentText: "#7ab8ee",
  successGround: "#06382b",
  successText: "#6ee7b7",
  warningGround: "#422006",
  warningText: "#fcd34d",
  errorGround: "#450a0a",
  errorText: "#fca5a5",
  toast: "#e5e7eb",
  onToast: "#111827",
  toastAction: "#1264a3",
};

export type Tone = "neutral" | "accent" | "success" | "warning" | "danger";

/** The tinted ground of a chip or banner, and the text colour that is readable on it. */
export function toneColors(colors: Colors, tone: Tone): { ground: string; ink: string } {
  return {
    neutral: { ground: colors.pressed, ink: colors.secondaryText },
    accent: { ground: colors.selected, ink: colors.accentText },
    success: { ground: colors.successGround, ink: colors.successText },
    warning: { ground: colors.warningGround, ink: colors.warningText },
    danger: { ground: colors.errorGround, ink: colors.errorText },
  }[tone];
}

/** Grounds for initials. Each is dark enough for white text. */
export const avatarColors = [
  "#1264a3",
  "#92400e",
  "#007a5a",
  "#4338ca",
  "#be185d",
  "#b45309",
  "#7c3aed",
  "#b91c1c",
  "#0e7490",
  "#4d7c0f",
  "#a21caf",
  "#475569",
];

/** The same on every phone. FNV-1a, so that names which differ by one letter land far apart. */
export function avatarColorOf(username: string): string | undefined {
  let hash = 0x811c9dc5;
  for (const letter of username) hash = Math.imul(hash ^ letter.charCodeAt(0), 0x01000193);
  return avatarColors[(hash >>> 0) % avatarColors.length];
}
