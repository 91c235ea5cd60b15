import { connectAsOperator } from "./call";
import { COMMANDS } from "./commands";
import { CommandError, UsageError } from "./errors";

const [name = "", ...args] = process.argv.slice(2);
const command = Object.hasOwn(COMMANDS, name) ? COMMANDS[name] : undefined;

const help = [
  "Usage: npm run operator -- <command>",
  "",
  ...Object.entries(COMMANDS).map(
    ([each, { usage, summary }]) => `  ${each} ${usage}\n      ${summary}`,
  ),
  "",
  "It calls the running server at API_URL, or at PORT on this machine, and needs its AUTH_SECRET.",
  "A server in local mode needs no secret.",
].join("\n");

try {
  if (["", "help", "--help", "-h"].includes(name)) console.log(help);
  else if (!command) throw new CommandError(`There is no command "${name}".\n\n${help}`);
  else
    for await (const line of command.run(args, connectAsOperator(process.env))) console.log(line);
} catch (error) {
  if (!(error instanceof CommandError)) throw error;
  console.error(error.message);
  if (error instanceof UsageError)
    console.error(`Usage: npm run operator -- ${name} ${command?.usage}`);
  process.exit(1);
}
