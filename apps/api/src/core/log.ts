import { DrizzleQueryError } from "drizzle-orm";
import type { DatabaseError } from "pg";
import pino, { type DestinationStream, type Logger } from "pino";
import type { Config } from "./config";
import { isDatabaseUnavailable } from "./db/errors";

/** A failed query's message repeats its values, which may be positions or messages. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { message: String(error) };
  const frames = error.stack?.split("\n").filter((line) => /^\s+at /.test(line));
  if (!(error instanceof DrizzleQueryError)) {
    return { type: error.name, message: error.message, frames };
  }
  const { code, constraint, message } = (error.cause ?? {}) as Partial<DatabaseError>;
  const reason = isDatabaseUnavailable(error) ? message : undefined;
  return { type: "QueryError", code, constraint, reason, query: error.query.slice(0, 500) };
}

export const createLog = (config: Config, to?: DestinationStream): Logger =>
  pino(
    {
      level: config.LOG_LEVEL,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (level) => ({ level }) },
      serializers: { err: describeError },
    },
    to,
  );
