// Lists the fields that this release always sends. Run it once a release.
import { join } from "node:path";
import { version } from "../../../../package.json";
import { answerFields } from "./answer-fields";

const lines = Object.entries(answerFields("output")).map(([path, names]) =>
  [path, ...names].join(" "),
);
await Bun.write(join(import.meta.dir, `fixtures/answers/${version}.txt`), `${lines.join("\n")}\n`);
