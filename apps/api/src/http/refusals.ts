import { Refusal } from "@rtgo/shared";
import { DrizzleQueryError } from "drizzle-orm";
import { HTTPException } from "hono/http-exception";
import type { Logger } from "pino";

const FOREIGN_KEY_VIOLATION = "23503";

const lostToDeletion = (error: unknown) =>
  error instanceof DrizzleQueryError &&
  (error.cause as { code?: string } | undefined)?.code === FOREIGN_KEY_VIOLATION;

/** What the caller is told of anything thrown. Only the unexpected is logged. */
export function toRefusal(error: unknown, log: Logger): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof HTTPException && error.status < 500) {
    return new Refusal("invalid_input", `body: ${error.message}`, { field: "body" });
  }
  if (lostToDeletion(error)) return new Refusal("not_found", "What this names was just deleted");
  log.error({ err: error }, "call failed");
  return new Refusal("internal", "The server failed. Try again.");
}
