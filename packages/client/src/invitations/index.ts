export type { RefusedAnswer } from "./answer-queue";
export { mayGetNoPlace, showInvitation, type ShownInvitation } from "./shown-invitation";
