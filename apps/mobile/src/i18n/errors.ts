import type { ErrorCode } from "@rtgo/shared";

/** What the user reads for each code. The server's own English is never shown. */
export const errors = {
  offline: "No connection. Check your signal and try again.",
  unknown: "Something went wrong. Try again.",

  invalid_input: "Something here isn’t valid. Check it and try again.",
  unauthenticated: "Your session has ended. Sign in again.",
  entitlement_required: "This needs a subscription.",
  proof_rejected: "The store didn’t confirm this purchase.",
  purchase_taken: "This subscription belongs to another account.",
  purchases_unavailable: "Purchases aren’t available on this server.",
  forbidden: "You aren’t allowed to do that.",
  not_found: "This no longer exists, or isn’t shared with you.",
  too_large: "That is too large to send.",
  limit_reached: "The limit has been reached. Remove something first.",
  rate_limited: "Too many tries. Wait a moment and try again.",
  internal: "The server had a problem. Try again.",
  unavailable: "The server isn’t available right now. Try again shortly.",

  wrong_code: "That code is wrong or has expired. Check it, or ask for a new one.",
  username_taken: "That username is taken.",

  stale_battlefield: "This battlefield was changed on another phone.",

  game_not_live: "This game isn’t live.",
  game_live: "That can’t be done while the game is live.",
  game_over: "This game is over.",

  invitation_removed: "The organizer withdrew this invitation.",
  not_friends: "Invitations are for friends, and you are no longer friends.",
  already_asked_again: "Someone who declined can be asked again only once.",
  undo_expired: "It was too late to undo. You can still change your answer.",
  reminded_recently: "You can send one reminder a day.",
  stale_answer: "You already answered on another phone.",
} as const satisfies Record<ErrorCode | "offline" | "unknown", string>;
