export { BattlefieldPreview } from "./BattlefieldPreview";
export { battlefieldExtent, featurePin, featureShapes } from "./battlefield-scene";
