export { PlatformRenderer as Renderer } from "./platform/PlatformRenderer";
