export const native = {
  sharingTitle: "Sharing your position",
  sharingBody: "Your team sees where you are until you turn sharing off or the game ends.",
  messagesChannel: "Messages from your team",
} as const;
