import { join } from "node:path";

/** One level up from this file, in the checkout and in the built package alike. */
export const MIGRATIONS_FOLDER = join(import.meta.dir, "../drizzle");
