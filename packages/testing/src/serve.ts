// A test server as a process of its own, for runners on Node. It prints its address when it is ready.
import { startTestServer } from "./test-server";

const server = await startTestServer({ env: { WEB_DIR: process.env.WEB_DIR } });
const stop = () => server.stop().then(() => process.exit(0));
process.on("SIGTERM", stop);
console.log(server.url);

// Each line of input moves the clock by that many milliseconds. The input ends with the runner.
for await (const line of console) {
  if (!line) continue;
  const ms = Number(line);
  if (ms > 0) await server.advance(ms);
  else server.clock.skew(ms);
  console.log(`moved ${ms}`);
}
await stop();
