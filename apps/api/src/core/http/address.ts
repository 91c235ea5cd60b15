import type { MiddlewareHandler } from "hono";
import type { Config } from "../config";
import type { Context } from "../context";

/** Each proxy appends the address that it saw, so only that many entries from the end are true. */
export function callerAddress(
  config: Config,
  { headers }: Request,
  peerAddress = "unknown",
): string {
  const forwarded = (headers.get("x-forwarded-for") ?? "").split(",");
  const viaProxy = config.TRUSTED_PROXIES > 0 && forwarded.at(-config.TRUSTED_PROXIES)?.trim();
  return viaProxy || peerAddress;
}

export function warnOfUntrustedProxy({ config, log }: Context): MiddlewareHandler {
  let warned = false;
  return (c, next) => {
    if (!warned && config.TRUSTED_PROXIES === 0 && c.req.header("x-forwarded-for")) {
      warned = true;
      log.warn(
        "A request carried X-Forwarded-For, but TRUSTED_PROXIES is 0, so all users behind a proxy " +
          "share one sign-in allowance. Set TRUSTED_PROXIES to the number of proxies in front.",
      );
    }
    return next();
  };
}
