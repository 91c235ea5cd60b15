import { parseArgs } from "node:util";
import { UsageError } from "./errors";

/** One or more usernames, and the values of any of these options. */
export function readArguments(args: string[], optionNames: string[] = []) {
  const options = Object.fromEntries(
    optionNames.map((name) => [name, { type: "string" as const }]),
  );
  try {
    const { positionals, values } = parseArgs({ args, options, allowPositionals: true });
    if (positionals.length === 0) throw new Error("Name at least one user.");
    return { usernames: positionals, values };
  } catch (error) {
    throw new UsageError((error as Error).message);
  }
}
