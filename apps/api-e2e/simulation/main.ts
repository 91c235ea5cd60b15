import { parseArgs } from "node:util";
import { startTestServer } from "@rtgo/testing";
import { runSeed } from "./run-seed";

const { values } = parseArgs({
  options: { from: { type: "string", default: "1" }, seeds: { type: "string", default: "100" } },
});
const [from, seeds] = [Number(values.from), Number(values.seeds)];
if (![from, seeds].every(Number.isSafeInteger))
  throw new Error("--from and --seeds take whole numbers");

const server = await startTestServer();
let failed = 0;
for (let done = 1; done <= seeds; done++) {
  await runSeed(server, from + done - 1).catch((error: Error) => {
    failed += 1;
    console.error(error.message);
  });
  if (done % 25 === 0 || done === seeds) console.log(`${done} of ${seeds} seeds, ${failed} failed`);
}
await server.stop();
process.exit(failed > 0 ? 1 : 0);
