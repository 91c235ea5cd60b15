import { createChat } from "../chat/chat";
import { createLive } from "../live/live";
import type { ClientOptions } from "../options";
import type { AccountScope } from "./scope";

/** Builds every feature of a signed-in account. */
export function composeAccount(scope: AccountScope, options: ClientOptions) {
  const live = createLive(scope);
  return {
    ...scope,
    live,
    chat: createChat(scope, live, options.recordings),
  };
}

export type Account = ReturnType<typeof composeAccount>;
