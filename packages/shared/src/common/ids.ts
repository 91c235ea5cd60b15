import { z } from "zod";

const uuid = z.guid().toLowerCase();

export const userIdSchema = uuid.brand<"UserId">();
export const gameIdSchema = uuid.brand<"GameId">();
export const invitationIdSchema = uuid.brand<"InvitationId">();
export const friendshipIdSchema = uuid.brand<"FriendshipId">();
export const battlefieldIdSchema = uuid.brand<"BattlefieldId">();
export const markerIdSchema = uuid.brand<"MarkerId">();

export type UserId = z.infer<typeof userIdSchema>;
export type GameId = z.infer<typeof gameIdSchema>;
export type InvitationId = z.infer<typeof invitationIdSchema>;
export type FriendshipId = z.infer<typeof friendshipIdSchema>;
export type BattlefieldId = z.infer<typeof battlefieldIdSchema>;
export type MarkerId = z.infer<typeof markerIdSchema>;

/** Chosen by the sender, so that a write sent twice is applied once. */
export const clientIdSchema = z.string().regex(/^[ -~]{1,64}$/, "Use 1 to 64 ASCII characters");
