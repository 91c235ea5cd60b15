// The helpers that need only HTTP, for Playwright: it runs on Node, without Bun's APIs.
export * from "./befriend";
export * from "./entitle";
export * from "./games";
export * from "./test-user";
