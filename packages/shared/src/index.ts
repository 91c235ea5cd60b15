export * from "./common/time";
export * from "./geo";
