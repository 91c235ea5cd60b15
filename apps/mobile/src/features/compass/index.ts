export { CompassOverlay, type CompassTarget } from "./CompassOverlay";
