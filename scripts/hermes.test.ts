import { afterAll, expect, test } from "bun:test";
import { cpSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

const ROOT = join(import.meta.dir, "..");
const FOLDERS = ["apps/mobile/src", "packages/client/src", "packages/shared/src"];
const LACKING = [
  "[1].toSorted()",
  "Object.groupBy([1], String)",
  "Map.groupBy([1], String)",
  "new Set([1]).values().map(String)",
  "Array.fromAsync([1])",
  "new FinalizationRegistry(String)",
  "new Intl.Segmenter()",
  "new Intl.PluralRules()",
  "new Intl.ListFormat()",
  "new Intl.RelativeTimeFormat()",
];
const PRESENT = ["[1].findLast(Boolean)", "new Intl.Collator()", "new Intl.DateTimeFormat()"];

const copy = mkdtempSync(join(tmpdir(), "rtgo-hermes-"));
afterAll(() => rmSync(copy, { recursive: true }));

const outputOf = (tool, ...args) =>
  Bun.spawnSync([join(ROOT, "node_modules/.bin", tool), ...args], { cwd: copy }).stdout.toString();

test("lint or the type check refuses what Hermes lacks, wherever a phone would run it", async () => {
  const settings = [
    ".oxlintrc.json",
    "scripts/lint",
    "tsconfig.base.json",
    "apps/mobile/tsconfig.json",
  ];
  for (const file of settings) {
    cpSync(join(ROOT, file), join(copy, file), { recursive: true });
  }
  const uses = [...LACKING, ...PRESENT];
  const source = uses.map((use, index) => `export const use${index} = ${use};\n`).join("");
  for (const folder of FOLDERS) await Bun.write(join(copy, folder, "uses.ts"), source);
  const imports = FOLDERS.map((folder) => `import "../../${folder}/uses";\n`).join("");
  await Bun.write(join(copy, "apps/mobile/index.ts"), imports);

  const complaints =
    outputOf("oxlint", "--format=unix") + outputOf("tsc", "-p", "apps/mobile", "--types", "");
  for (const folder of FOLDERS) {
    const isRefused = (_, index) => RegExp(`${folder}/uses.ts[:(]${index + 1}\\b`).test(complaints);
    expect(uses.filter(isRefused), complaints).toEqual(LACKING);
  }
});
