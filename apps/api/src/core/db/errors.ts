import { DrizzleQueryError } from "drizzle-orm";

/** What PostgreSQL said. A failure of the connection itself has no `severity`. */
type Cause = Error & { code?: string; severity?: string };

const causeOf = (error: unknown) =>
  error instanceof DrizzleQueryError ? (error.cause as Cause | undefined) : undefined;

/** The SQLSTATE of a statement that the database refused. */
export function sqlStateOf(error: unknown): string | undefined {
  const cause = causeOf(error);
  return cause?.severity && cause.code;
}

/**
 * A connection fault, a full disk or no room for a connection, a shutdown or timeout, an I/O error,
 * a database that is read-only during a failover, or one that is missing or refuses the server's
 * sign-in.
 */
const UNAVAILABLE_STATES = /^(08|53|57|58|25006|25P03|3D000|28)/;

/** Whether a statement failed for the database's state, and not for anything that it asked. */
export function isDatabaseUnavailable(error: unknown): boolean {
  const cause = causeOf(error);
  if (!cause) return false;
  // The driver throws a TypeError for a value that it can't send.
  if (!cause.severity) return !(cause instanceof TypeError);
  return cause.severity === "FATAL" || UNAVAILABLE_STATES.test(cause.code ?? "");
}
