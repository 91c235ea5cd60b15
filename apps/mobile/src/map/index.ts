export { cameraAround, cameraFitting } from "./camera";
export { CATEGORY_STYLE } from "./category-style";
export { CategoryPicker } from "./CategoryPicker";
export { MapButtons } from "./MapButtons";
export { inkOn, PIN_COLORS } from "./palette";
export { PinSymbolView } from "./PinSymbolView";
export { toLatLng } from "./scene";
export type { Camera, Coord, MapCircle, MapPin, MapShape, PinChip, Scene } from "./scene";
export { SceneMap } from "./SceneMap";
