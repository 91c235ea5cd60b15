// Each line adds a feature's screens, tab, strip and overlay to the app.
export { demoFeature } from "./demo/feature";
export { battlefieldsFeature } from "./battlefields/feature";
export { chatFeature } from "./chat/feature";
export { entitlementsFeature } from "./entitlements/feature";
export { liveFeature } from "./live/feature";
