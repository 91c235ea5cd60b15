export const places = {
  search: "Town or city",
  prompt: "Type the name of the nearest town.",
  searchWithPoints: "Town or coordinates",
  promptWithPoints: "Type the nearest town, or paste coordinates or a map link.",
  usePoint: "Use these coordinates",
  copy: "Copy coordinates {{coordinates}}",
  copied: "Coordinates copied",
  notCopied: "The coordinates couldn’t be copied.",
  format: "Coordinates",
  formats: { decimal: "Decimal degrees", minutes: "Degrees and minutes", mgrs: "MGRS" },
  none: "No town by that name. Try a larger one nearby, or its English name.",
  credit: "Place names: GeoNames (CC BY 4.0)",
} as const;
