export * from "./bounds";
export * from "./sphere";
export * from "./format-coordinates";
export * from "./parse-coordinates";
