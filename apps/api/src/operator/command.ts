import type { CallOperator } from "./call";

export interface Command {
  /** The arguments after the command's name. */
  usage: string;
  summary: string;
  /** Yields each line to print as its work is done, so that a failure halfway hides nothing. */
  run(args: string[], call: CallOperator): AsyncIterable<string>;
}
