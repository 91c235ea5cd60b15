import { join } from "node:path";
import { MOBILE, ROOT, run } from "./run";

export interface Tally {
  passed: number;
  failed: number;
  skipped: number;
}

/** A test runner: how to make it write a report to a file, and how to read the counts from it. */
interface Suite {
  run(report: string): Promise<boolean>;
  count(report: string): Tally;
}

const BUN_TESTED = ["./packages", "./apps/api", "./apps/api-e2e", "./apps/simulator", "./scripts"];

export const bunTests: Suite = {
  run: (report) =>
    run([
      "bun",
      "test",
      ...BUN_TESTED,
      "--parallel=2",
      "--timeout=60000",
      "--reporter=junit",
      `--reporter-outfile=${report}`,
    ]),
  count(report) {
    const total = (name: string) =>
      Number(new RegExp(`<testsuites[^>]* ${name}="(\\d+)"`).exec(report)?.[1]);
    const [failed, skipped] = [total("failures"), total("skipped")];
    return { passed: total("tests") - failed - skipped, failed, skipped };
  },
};

export const jestTests: Suite = {
  run: (report) => run(["jest", "--json", `--outputFile=${report}`], MOBILE),
  count(report) {
    const { numPassedTests, numFailedTests, numPendingTests } = JSON.parse(report);
    return { passed: numPassedTests, failed: numFailedTests, skipped: numPendingTests };
  },
};

export const browserTests: Suite = {
  run: (report) =>
    run(["playwright", "test", "--reporter=list,json"], join(ROOT, "apps/mobile-e2e"), {
      PLAYWRIGHT_JSON_OUTPUT_FILE: report,
    }),
  count(report) {
    const { expected, unexpected, flaky, skipped } = JSON.parse(report).stats;
    return { passed: expected, failed: unexpected + flaky, skipped };
  },
};

/** A runner that crashes, or fails outside any test, counts as one failure. */
export async function runSuite(suite: Suite, reportPath: string): Promise<Tally> {
  const succeeded = await suite.run(reportPath);
  const report = Bun.file(reportPath);
  if (!(await report.exists())) return { passed: 0, failed: 1, skipped: 0 };
  const tally = suite.count(await report.text());
  return succeeded ? tally : { ...tally, failed: tally.failed || 1 };
}
