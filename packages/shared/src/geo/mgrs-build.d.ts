declare module "mgrs/dist/mgrs.js" {
  export { forward, inverse, toPoint } from "mgrs";
}
