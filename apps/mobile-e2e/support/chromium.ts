import which from "which";

// The shell draws no browser around each phone, which saves the tests a third of their CPU.
const NAMES = ["chromium-headless-shell", "chromium", "chromium-browser", "google-chrome"];

/** Undefined leaves Playwright to use the browser that it installs itself. */
export const findChromium = (): string | undefined =>
  process.env.CHROMIUM_PATH ||
  (NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean) ?? undefined);
