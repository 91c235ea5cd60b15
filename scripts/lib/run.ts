import { openSync } from "node:fs";
import { constants, setPriority } from "node:os";
import { delimiter, join } from "node:path";

export const ROOT = join(import.meta.dir, "../..");
export const MOBILE = join(ROOT, "apps/mobile");

interface RunOptions {
  cwd?: string;
  env?: Record<string, string>;
  /** Runs it on CPU time that nothing else wants, and writes its output to this file. */
  backgroundLog?: string;
}

/** Runs one of the workspace's tools with its output shown, and says whether it succeeded. */
export async function run(command: string[], { cwd = ROOT, env, backgroundLog }: RunOptions = {}) {
  const PATH = join(ROOT, "node_modules/.bin") + delimiter + process.env.PATH;
  const output = backgroundLog ? openSync(backgroundLog, "w") : "inherit";
  const child = Bun.spawn(command, {
    cwd,
    env: { ...process.env, PATH, ...env },
    stdio: ["ignore", output, output],
  });
  if (backgroundLog) setPriority(child.pid, constants.priority.PRIORITY_LOW);
  const stopChild = () => child.kill();
  process.on("exit", stopChild);
  const code = await child.exited;
  process.off("exit", stopChild);
  return code === 0;
}
