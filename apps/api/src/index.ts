export { type Environment, parseConfig, StartupError } from "./config";
export { MIGRATIONS_FOLDER } from "./db/open";
export { type RunningServer, startServer, type Supplied } from "./start-server";
