export const places = {
  search: "Town or city",
  prompt: "Type the name of the nearest town.",
  none: "No town by that name. Try a larger one nearby, or its English name.",
  credit: "Place names: GeoNames (CC BY 4.0)",
} as const;
