export const INVITATION_STATES = ["invited", "accepted", "declined", "removed"] as const;
export type InvitationState = (typeof INVITATION_STATES)[number];
