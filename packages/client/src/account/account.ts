import { createLive } from "../live/live";
import type { ClientOptions } from "../options";
import type { AccountScope } from "./scope";

/** Builds every feature of a signed-in account. */
export function composeAccount(scope: AccountScope, _options: ClientOptions) {
  const live = createLive(scope);
  return {
    ...scope,
    live,
  };
}

export type Account = ReturnType<typeof composeAccount>;
