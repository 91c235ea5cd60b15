export { useEndGame } from "./use-end-game";
export { PresenceChips } from "./PresenceChips";
