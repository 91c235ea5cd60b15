export { peakMemoryMb } from "./bench/usage";
export { startDemo } from "./demo/demo";
export { madeUpGround } from "./ground/made-up-ground";
export { packTiles } from "./ground/pack-tiles";
