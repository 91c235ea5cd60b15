export { useEndGame } from "./use-end-game";
