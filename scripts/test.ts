// Runs every check and every test, and closes with one line that sums them.
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { SECOND } from "@rtgo/shared";
import { findChromium } from "../apps/mobile-e2e/support/chromium";
import { exportBundle } from "./lib/bundle";
import { run } from "./lib/run";
import { browserTests, bunTests, jestTests, runSuite, type Tally } from "./lib/suites";

const reports = mkdtempSync(join(tmpdir(), "rtgo-reports-"));
process.on("exit", () => rmSync(reports, { recursive: true }));

/** A check is no test: it adds nothing when it passes, and one failure when it does not. */
const check = async (succeeded: Promise<boolean>): Promise<Tally> => ({
  passed: 0,
  failed: (await succeeded) ? 0 : 1,
  skipped: 0,
});

async function inChromium(): Promise<Tally> {
  if (!findChromium() && !(await run(["playwright", "install", "--only-shell", "chromium"]))) {
    console.error("No Chromium could be found or installed. Install it, or set CHROMIUM_PATH.");
    return { passed: 0, failed: 1, skipped: 0 };
  }
  return runSuite(browserTests, join(reports, "playwright.json"));
}

const steps: Record<string, () => Promise<Tally>> = {
  Format: () => check(run(["oxfmt", "--check"])),
  Lint: () => check(run(["bun", "run", "lint"])),
  Types: () => check(run(["bun", "run", "typecheck"])),
  "Server and packages": () => runSuite(bunTests, join(reports, "bun.xml")),
  "Phone modules": () => runSuite(jestTests, join(reports, "jest.json")),
  Browser: inChromium,
  ...(process.argv.includes("--phone-bundles") && {
    "iOS bundle": () => check(exportBundle("ios")),
    "Android bundle": () => check(exportBundle("android")),
  }),
};

const total = { passed: 0, failed: 0, skipped: 0 };
const summary = [];
for (const [name, step] of Object.entries(steps)) {
  console.log(`\n== ${name}`);
  const startedAt = performance.now();
  const tally = await step();
  // CI has every program that a test needs, so a skip there is a test that silently never runs.
  const failed = tally.failed + (process.env.CI ? tally.skipped : 0);
  total.passed += tally.passed;
  total.failed += failed;
  total.skipped += process.env.CI ? 0 : tally.skipped;
  const seconds = Math.round((performance.now() - startedAt) / SECOND);
  summary.push(`${failed ? "FAILED" : "ok    "} ${name} (${seconds} s)`);
}

const skipped = total.skipped ? `, ${total.skipped} skipped` : "";
console.log(`\n${summary.join("\n")}\n\n${total.passed} passed, ${total.failed} failed${skipped}`);
process.exit(total.failed ? 1 : 0);
