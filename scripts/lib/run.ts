import { delimiter, join } from "node:path";

export const ROOT = join(import.meta.dir, "../..");
export const MOBILE = join(ROOT, "apps/mobile");

/** Runs one of the workspace's tools with its output shown, and says whether it succeeded. */
export async function run(command: string[], cwd = ROOT, env = {}): Promise<boolean> {
  const PATH = join(ROOT, "node_modules/.bin") + delimiter + process.env.PATH;
  const child = Bun.spawn(command, {
    cwd,
    env: { ...process.env, PATH, ...env },
    stdio: ["ignore", "inherit", "inherit"],
  });
  const stopChild = () => child.kill();
  process.on("exit", stopChild);
  const code = await child.exited;
  process.off("exit", stopChild);
  return code === 0;
}
