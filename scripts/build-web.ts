import { buildWeb } from "./lib/bundle";

process.exit((await buildWeb()) ? 0 : 1);
