import { Refusal } from "@rtgo/shared";
import { HTTPException } from "hono/http-exception";
import type { Logger } from "pino";

/** What the caller is told of anything thrown. Only the unexpected is logged. */
export function toRefusal(error: unknown, log: Logger): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof HTTPException && error.status < 500) {
    return new Refusal("invalid_input", `body: ${error.message}`, { field: "body" });
  }
  log.error({ err: error }, "call failed");
  return new Refusal("internal", "The server failed. Try again.");
}
