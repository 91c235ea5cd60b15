export { MapLibreRenderer as Renderer } from "./maplibre/MapLibreRenderer";
