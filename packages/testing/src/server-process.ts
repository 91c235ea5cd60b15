import { fileURLToPath } from "node:url";
import type { Environment } from "@rtgo/api";
import { type Clock, systemClock } from "@rtgo/shared";
import { eventually } from "./eventually";
import { freePort } from "./free-port";

const MAIN = fileURLToPath(new URL("main.ts", import.meta.resolve("@rtgo/api")));
const STARTUP_MS = 60_000;

export interface ServerProcess {
  url: string;
  pid: number;
  clock: Clock;
  /** Sends the signal, and settles with the exit code. */
  stop(signal?: "SIGTERM" | "SIGKILL"): Promise<number>;
}

/** The real server as a process of its own on loopback, in local mode with rate limits off. */
export async function spawnServer(
  env: Environment,
  bunFlags: string[] = [],
): Promise<ServerProcess> {
  const PORT = env.PORT ?? String(await freePort());
  const child = Bun.spawn([process.execPath, "--no-env-file", ...bunFlags, MAIN], {
    env: { APP_MODE: "local", RATE_LIMITS: "off", LOG_LEVEL: "silent", ...env, PORT },
    stdout: "inherit",
  });
  const killOnExit = () => child.kill("SIGKILL");
  process.once("exit", killOnExit);
  void child.exited.then(() => process.off("exit", killOnExit));
  const url = `http://127.0.0.1:${PORT}`;
  const stop: ServerProcess["stop"] = (signal = "SIGTERM") => {
    child.kill(signal);
    return child.exited;
  };

  try {
    await eventually(async () => child.exitCode ?? (await fetch(`${url}/health`)), STARTUP_MS);
    if (child.exitCode !== null) throw new Error(`The server exited with ${child.exitCode}`);
  } catch (error) {
    await stop("SIGKILL");
    throw error;
  }
  return { url, pid: child.pid, clock: systemClock, stop };
}
