// Each line adds a feature's screens, tab, strip and overlay to the app.
export { demoFeature } from "./demo/feature";
export { battlefieldsFeature } from "./battlefields/feature";
export { chatFeature } from "./chat/feature";
export { entitlementsFeature } from "./entitlements/feature";
export { liveFeature } from "./live/feature";
export { gamesFeature } from "./games/feature";
export { invitationsFeature } from "./games/invitations/feature";
export { linksFeature } from "./games/links/feature";
export { noticesFeature } from "./notices/feature";
export { authFeature } from "./auth/feature";
export { usersFeature } from "./users/feature";
export { friendsFeature } from "./friends/feature";
