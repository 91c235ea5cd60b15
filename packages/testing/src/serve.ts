// A test server as a process of its own, for runners on Node. It prints its address when it is ready.
import { startTestServer } from "./test-server";

const server = await startTestServer({ env: { WEB_DIR: process.env.WEB_DIR } });
console.log(server.url);

// Its input closes when the runner ends, however that happens.
await Bun.stdin.text();
await server.stop();
process.exit(0);
