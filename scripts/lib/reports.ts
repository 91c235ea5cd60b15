/** What a step came to. Each test that failed or was skipped has a line that names it. */
export interface Tally {
  passed: number;
  failed: string[];
  skipped: string[];
}

export const failure = (line: string): Tally => ({ passed: 0, failed: [line], skipped: [] });

interface Outcome {
  name: string;
  /** Null for a test that passed. */
  status: "failed" | "skipped" | null;
  message: string;
}

interface JestReport {
  testResults: {
    name: string;
    /** What failed in the file, also when it could not be loaded and so has no tests. */
    message: string;
    assertionResults: { fullName: string; status: string; failureMessages: string[] }[];
  }[];
}

const MAX_LINE_LENGTH = 500;

const oneLine = (text: string) =>
  Bun.stripANSI(text).replace(/\s+/g, " ").trim().slice(0, MAX_LINE_LENGTH);

function tally(outcomes: Outcome[]): Tally {
  const lines = (wanted: Outcome["status"]) =>
    outcomes
      .filter(({ status }) => status === wanted)
      .map(({ name, message }) => oneLine(message ? `${name}: ${message}` : name));
  return { passed: lines(null).length, failed: lines("failed"), skipped: lines("skipped") };
}

const elementsIn = ({ children }: Bun.XML.Node) =>
  children.filter((child) => typeof child === "object" && "name" in child);

function outcomesIn(element: Bun.XML.Node): Outcome[] {
  if (element.name !== "testcase") return elementsIn(element).flatMap(outcomesIn);
  const { file, classname, name } = element.attributes;
  const child = (...names: string[]) => elementsIn(element).find((it) => names.includes(it.name));
  const fault = child("failure", "error");
  const details = fault?.children.filter((part) => typeof part === "string").join("");
  return [
    {
      name: [file, classname, name].filter(Boolean).join(" › "),
      status: fault ? "failed" : child("skipped") ? "skipped" : null,
      // Playwright heads the details with the test's name again.
      message: details?.replace(/^\s*.* › .*/, "") || (fault?.attributes.message ?? ""),
    },
  ];
}

export const readJunitReport = (report: string): Tally =>
  tally(outcomesIn(Bun.XML.parse(report, { compact: false })));

export const readJestReport = (report: string): Tally =>
  tally(
    (JSON.parse(report) as JestReport).testResults.flatMap((file): Outcome[] =>
      file.assertionResults.length === 0
        ? [{ name: file.name, status: "failed", message: file.message }]
        : file.assertionResults.map(({ fullName, status, failureMessages }) => ({
            name: `${file.name} › ${fullName}`,
            status: status === "passed" ? null : status === "failed" ? "failed" : "skipped",
            message: failureMessages.join(" "),
          })),
    ),
  );
