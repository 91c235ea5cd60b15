export { createPasswords } from "./auth/passwords";
export { createTokens } from "./auth/tokens";
export { type Environment, parseConfig, StartupError } from "./config";
export { createLog } from "./log";
export { MIGRATIONS_FOLDER } from "./migrations-folder";
export { applyStoreUpdate } from "./entitlements/purchases";
export type { PurchaseVerifier } from "./entitlements/verifier";
export { type RunningServer, startServer, type Supplied } from "./start-server";
