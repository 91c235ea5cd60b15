// Node finds no named exports in the minified build, which is the package's main file.
declare module "mgrs/dist/mgrs.js" {
  export { forward, inverse, toPoint } from "mgrs";
}
