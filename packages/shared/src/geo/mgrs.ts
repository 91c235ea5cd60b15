// oxlint-disable-next-line typescript/triple-slash-reference -- it types the import for every workspace
/// <reference path="./mgrs-build.d.ts" />

// Node finds no named exports in the minified build, which is the package's main file.
export { forward, inverse, toPoint } from "mgrs/dist/mgrs.js";
