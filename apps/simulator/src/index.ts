export { startDemo } from "./demo/demo";
export { madeUpGround } from "./ground/made-up-ground";
export { packTiles } from "./ground/pack-tiles";
