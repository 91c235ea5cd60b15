export { BattlefieldPreview } from "./BattlefieldPreview";
export { battlefieldExtent, featurePin, featureShapes, meetingPin } from "./battlefield-scene";
export { useEditorCamera } from "./use-editor-camera";
