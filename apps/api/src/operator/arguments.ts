import { parseArgs } from "node:util";
import { UsageError } from "./errors";

function parse(args: string[], optionNames: string[]) {
  const options = Object.fromEntries(
    optionNames.map((name) => [name, { type: "string" as const }]),
  );
  try {
    const { positionals, values } = parseArgs({ args, options, allowPositionals: true });
    return { usernames: positionals, values };
  } catch (error) {
    throw new UsageError((error as Error).message);
  }
}

/** One or more usernames, and the values of any of these options. */
export function readArguments(args: string[], optionNames: string[] = []) {
  const read = parse(args, optionNames);
  if (read.usernames.length === 0) throw new UsageError("Name at least one user.");
  return read;
}

/** The same, where `--all` may stand in place of the usernames. */
export function readUsersOrAll(args: string[], optionNames: string[] = []) {
  if (!args.includes("--all")) return { ...readArguments(args, optionNames), all: false };
  const read = parse(
    args.filter((arg) => arg !== "--all"),
    optionNames,
  );
  if (read.usernames.length > 0) throw new UsageError("Give usernames or --all, not both.");
  return { ...read, all: true };
}

export function refuseArguments(args: string[]) {
  if (args.length > 0) throw new UsageError("This command takes no arguments.");
}
