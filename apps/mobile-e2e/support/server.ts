import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect } from "@playwright/test";
import getPort from "get-port";
import { BUN, ROOT, WEB_DIR } from "./paths";

export interface Server {
  url: string;
  /** Only the test server can. A negative time sets its date back. */
  moveClock(ms: number): Promise<void>;
  stop(): Promise<void>;
}

/** Runs `script` in local mode, on a free port and an empty database, until it prints its address. */
export async function startServer(script: string, settings = {}): Promise<Server> {
  const PORT = String(await getPort({ host: "127.0.0.1" }));
  const DATA_DIR = await mkdtemp(join(tmpdir(), "rtgo-e2e-"));
  // The developer's own settings, such as DATABASE_URL, must not reach a test.
  const { PATH, HOME } = process.env;
  const child = spawn(BUN, ["--no-env-file", script], {
    cwd: ROOT,
    env: {
      PATH,
      HOME,
      TZ: "Europe/Paris",
      APP_MODE: "local",
      PORT,
      DATA_DIR,
      WEB_DIR,
      ...settings,
    },
  });
  const exited = once(child, "exit");
  let output = "";
  for (const stream of [child.stdout, child.stderr]) stream.on("data", (text) => (output += text));

  const address = () => /http:\/\/127\.0\.0\.1:\d+/.exec(output)?.[0];
  const stop = async () => {
    child.kill();
    await exited;
    await rm(DATA_DIR, { recursive: true });
  };
  const settled = () => child.exitCode !== null || address() !== undefined;
  try {
    await expect.poll(settled, { timeout: 90_000, intervals: [200] }).toBe(true);
    expect(child.exitCode, output).toBeNull();
  } catch (error) {
    await stop();
    throw error;
  }

  async function moveClock(ms: number) {
    output = "";
    child.stdin.write(`${ms}\n`);
    await expect.poll(() => output, { intervals: [10] }).toContain("moved");
  }
  return { url: address()!, moveClock, stop };
}
