import { avatarColorOf, avatarColors, darkColors, lightColors, toneColors } from "./colors";

// WCAG 2's relative luminance and contrast ratio.
function luminance(hex) {
  const [r, g, b] = [1, 3, 5].map((at) => {
    const channel = parseInt(hex.slice(at, at + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast([first, second]) {
  const [darker, lighter] = [luminance(first), luminance(second)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

test("black on white measures 21", () => {
  expect(contrast(["#000000", "#ffffff"])).toBeCloseTo(21);
});

describe.each([
  ["light", lightColors],
  ["dark", darkColors],
])("the %s theme", (_name, c) => {
  test("keeps every text at a contrast of 4.5 on every ground that it is used on", () => {
    const inks = [c.text, c.secondaryText, c.mutedText, c.accentText];
    const statusInks = [c.successText, c.warningText, c.errorText];
    const grounds = [c.page, c.field, c.pressed, c.selected];
    const tones = ["neutral", "accent", "success", "warning", "danger"].map((tone) =>
      toneColors(c, tone),
    );
    const pairs = [
      ...[...inks, ...statusInks].flatMap((ink) => grounds.map((ground) => [ink, ground])),
      ...tones.flatMap(({ ink, ground }) => [ink, c.text].map((text) => [text, ground])),
      ...[c.accent, c.success, c.danger, ...avatarColors].map((fill) => [c.onFill, fill]),
      [c.onWarning, c.warning],
      [c.onBand, c.band],
      [c.onToast, c.toast],
      [c.toastAction, c.toast],
    ];
    expect(pairs.filter((pair) => contrast(pair) < 4.5)).toEqual([]);
  });

  test("outlines a control at a contrast of 3 with the page", () => {
    expect(contrast([c.outline, c.page])).toBeGreaterThanOrEqual(3);
  });
});

test("numbered usernames spread evenly over the avatar colours", () => {
  const names = Array.from({ length: 100 * avatarColors.length }, (_, n) => `ridge_${n}`);
  for (const color of avatarColors) {
    const { length } = names.filter((name) => avatarColorOf(name) === color);
    expect(Math.abs(length - 100)).toBeLessThan(30);
  }
});
