import type { ClientOptions } from "../options";
import type { AccountScope } from "./scope";

/** Builds every feature of a signed-in account. */
export function composeAccount(scope: AccountScope, _options: ClientOptions) {
  return {
    ...scope,
  };
}

export type Account = ReturnType<typeof composeAccount>;
