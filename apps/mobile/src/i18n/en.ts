export { common } from "./common";
export { errors } from "./errors";
export { native } from "../native/en";
export { map } from "../map/en";
export { battlefields } from "../features/battlefields/en";
export { compass } from "../features/compass/en";
export { chat } from "../features/chat/en";
