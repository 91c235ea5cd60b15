export * from "./guidance";
export * from "./heading";
