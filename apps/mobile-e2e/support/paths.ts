import { join } from "node:path";

export const ROOT = join(import.meta.dirname, "../../..");
export const BUN = join(ROOT, "node_modules/.bin/bun");
export const WEB_DIR = join(ROOT, "apps/mobile/dist/web");
export const SCREENSHOT_DIR = join(ROOT, "apps/mobile-e2e/screenshots");
