export { CoordinateFormatRow } from "./CoordinateFormatRow";
export { CoordinatesButton } from "./CoordinatesButton";
export { PlaceSheet } from "./PlaceSheet";
export { useCoordinatesText } from "./use-coordinates-text";
