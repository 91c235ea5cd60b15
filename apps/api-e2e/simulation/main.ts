import { parseArgs } from "node:util";
import { startPostgres } from "@rtgo/testing";
import { runSeed } from "./run-seed";
import { startStage } from "./stage";

const { values } = parseArgs({
  options: {
    from: { type: "string", default: "1" },
    seeds: { type: "string", default: "100" },
    postgres: { type: "boolean" },
  },
});
const [from, seeds] = [Number(values.from), Number(values.seeds)];
if (![from, seeds].every(Number.isSafeInteger))
  throw new Error("--from and --seeds take whole numbers");

const postgres = values.postgres ? await startPostgres() : undefined;
const stage = await startStage(postgres);
const reached: Record<string, number> = {};
let databaseFaultCount = 0;
let failed = 0;
for (let done = 1; done <= seeds; done++) {
  try {
    const { actors, databaseFaults } = await runSeed(stage, from + done - 1);
    databaseFaultCount += databaseFaults.struck();
    for (const { name, to } of actors.flatMap(({ link }) => link.log)) {
      const kind = name.replace(/[\da-f-]{36}/, "{id}");
      if (to === "phone") reached[kind] = (reached[kind] ?? 0) + 1;
    }
  } catch (error) {
    failed += 1;
    console.error(String(error));
  }
  if (done % 25 === 0 || done === seeds) console.log(`${done} of ${seeds} seeds, ${failed} failed`);
}
console.log("Answers and events that the server sent:", reached);
console.log("Database faults:", databaseFaultCount);
await stage.stop();
await postgres?.stop();
process.exit(failed > 0 ? 1 : 0);
