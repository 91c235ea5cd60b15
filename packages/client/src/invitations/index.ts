export type { RefusedAnswer } from "./answer-queue";
export type { InvitedGame } from "./invitations";
export { showInvitation, type ShownInvitation } from "./standing";
