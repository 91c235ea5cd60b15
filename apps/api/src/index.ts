export { createPasswords } from "./features/auth/passwords";
export { createTokens } from "./core/tokens";
export { type Environment, parseConfig, StartupError } from "./core/config";
export { createLog } from "./core/log";
export { MIGRATIONS_FOLDER } from "./migrations-folder";
export { applyStoreUpdate } from "./features/entitlements/purchases";
export type { PurchaseVerifier } from "./features/entitlements/verifier";
export { type RunningServer, startServer, type Supplied } from "./start-server";
export { HASHED_PATH } from "./core/http/web-app";
