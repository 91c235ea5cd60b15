export * from "./access";
export * from "./contract";
export * from "./plans";
export * from "./purchase";
