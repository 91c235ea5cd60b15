export { CompassOverlay } from "./CompassOverlay";
