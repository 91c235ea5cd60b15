// The build whose worker is a file of its own. It ships with no types.
declare module "maplibre-gl/dist/maplibre-gl-csp" {
  export * from "maplibre-gl";
}

// Turned into text by metro-transformer.js.
declare module "maplibre-gl/dist/maplibre-gl-csp-worker" {
  const source: string;
  export default source;
}
