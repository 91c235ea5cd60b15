export { startDemo } from "./demo/demo";
