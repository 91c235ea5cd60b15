import type { Config } from "../config";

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
