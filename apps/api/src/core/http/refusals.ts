import { Refusal } from "@rtgo/shared";
import { HTTPException } from "hono/http-exception";
import type { Logger } from "pino";
import { isDatabaseUnavailable, sqlStateOf } from "../db/errors";

const FOREIGN_KEY_VIOLATION = "23503";

/** What the caller is told of anything thrown. Only the unexpected is logged. */
export function toRefusal(error: unknown, log: Logger): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof HTTPException && error.status < 500) {
    return new Refusal("invalid_input", `body: ${error.message}`, { field: "body" });
  }
  if (sqlStateOf(error) === FOREIGN_KEY_VIOLATION) {
    return new Refusal("not_found", "What this names was just deleted");
  }
  if (isDatabaseUnavailable(error)) {
    log.warn({ err: error }, "database unavailable");
    return new Refusal("unavailable", "The database can't be reached. Try again.");
  }
  log.error({ err: error }, "call failed");
  return new Refusal("internal", "The server failed. Try again.");
}
