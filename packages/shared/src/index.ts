export * from "./common/time";
