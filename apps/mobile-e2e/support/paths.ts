import { join } from "node:path";

export const ROOT = join(import.meta.dirname, "../../..");
export const BUN = join(ROOT, "node_modules/.bin/bun");
