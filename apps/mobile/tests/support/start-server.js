const { spawn } = require("node:child_process");
const { join } = require("node:path");
const { createInterface } = require("node:readline");

const ROOT = join(__dirname, "../../../..");

/** One server for the whole run. The workers inherit its address. */
module.exports = async () => {
  const server = spawn(join(ROOT, "node_modules/.bin/bun"), ["packages/testing/src/serve.ts"], {
    cwd: ROOT,
    stdio: ["pipe", "pipe", "inherit"],
  });
  globalThis.testServer = server;
  process.env.TEST_SERVER_URL = await new Promise((resolve, reject) => {
    server.once("exit", (code) => reject(new Error(`The test server exited with ${code}`)));
    createInterface(server.stdout).on("line", (line) =>
      line.startsWith("http://") ? resolve(line) : console.error(line),
    );
  });
};
