export type { RefusedAnswer } from "./answer-queue";
export { showInvitation, type ShownInvitation } from "./shown-invitation";
