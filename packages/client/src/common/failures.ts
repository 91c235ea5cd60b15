import { type ErrorBody, type ErrorCode, Refusal } from "@rtgo/shared";

/** No answer came, so a write may or may not have reached the server. */
export class NoConnection extends Error {
  override readonly name = "NoConnection";

  constructor() {
    super("The server can't be reached");
  }
}

export const toRefusal = ({ code, message, ...details }: ErrorBody): Refusal =>
  new Refusal(code, message, details);

export const isRefusal = (error: unknown, ...codes: ErrorCode[]): error is Refusal =>
  error instanceof Refusal && codes.includes(error.code);

/** Whether the same call may succeed later, with nothing changed. */
export const isTemporary = (error: unknown): boolean =>
  error instanceof NoConnection ||
  isRefusal(error, "unauthenticated", "rate_limited", "unavailable", "internal");
