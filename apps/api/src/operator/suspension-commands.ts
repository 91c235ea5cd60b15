import { readArguments } from "./arguments";
import type { Command } from "./command";

export const suspend: Command = {
  usage: '<username>... [--reason "what they read at sign-in"]',
  summary: "Sign users out, take them out of live games, and refuse their sign-in",
  async *run(args, call) {
    const { usernames, values } = readArguments(args, ["reason"]);
    for (const username of usernames) {
      await call("suspendUser", { params: { username }, body: { note: values.reason } });
      yield `${username} is suspended.`;
    }
  },
};

export const unsuspend: Command = {
  usage: "<username>...",
  summary: "Let suspended users sign in again",
  async *run(args, call) {
    for (const username of readArguments(args).usernames) {
      await call("unsuspendUser", { params: { username } });
      yield `${username} can sign in.`;
    }
  },
};
