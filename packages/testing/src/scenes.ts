// The helpers for Playwright and jest, which run on Node, without Bun's APIs.
export * from "./befriend";
export * from "./entitle";
export * from "./games";
export * from "./live-scenes";
export * from "./test-clock";
export * from "./rest";
export * from "./test-user";
export * from "./world";
