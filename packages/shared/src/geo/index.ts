export * from "./bounds";
export * from "./sphere";
