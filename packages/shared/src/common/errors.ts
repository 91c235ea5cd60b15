import { z } from "zod";

/** Every code that the server answers with, and its HTTP status. */
export const ERROR_STATUS = {
  invalid_input: 400,
  wrong_code: 400,
  unauthenticated: 401,
  entitlement_required: 402,
  proof_rejected: 409,
  purchase_taken: 409,
  purchases_unavailable: 409,
  forbidden: 403,
  not_found: 404,
  username_taken: 409,
  limit_reached: 409,
  game_not_live: 409,
  game_live: 409,
  game_over: 409,
  invitation_removed: 409,
  stale_answer: 409,
  stale_battlefield: 409,
  not_friends: 409,
  already_asked_again: 409,
  undo_expired: 409,
  reminded_recently: 409,
  too_large: 413,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorSchema = z
  .object({
    code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
    message: z.string(),
    /** The input at fault, as a dotted path. */
    field: z.string().optional(),
    /** Narrows the code: which limit, or whether a game ended or was cancelled. */
    reason: z.string().optional(),
    /** What the operator wrote for this user to read. */
    note: z.string().optional(),
    retryAfterS: z.number().optional(),
  })
  .meta({ id: "Error" });

export type ErrorBody = z.infer<typeof errorSchema>;

/** A "no" with a stable code. The server throws it anywhere, and the client throws it again. */
export class Refusal extends Error {
  readonly body: ErrorBody;

  constructor(code: ErrorCode, message: string, details?: Omit<ErrorBody, "code" | "message">) {
    super(message);
    this.body = { ...details, code, message };
  }

  get code(): ErrorCode {
    return this.body.code;
  }
}

/** An issue whose `params` name a `limit` is refused as that limit. */
export function invalidInput(error: z.ZodError): Refusal {
  const [issue] = error.issues;
  const field = issue?.path.join(".") || "body";
  if (issue?.code === "custom" && issue.params?.limit) {
    return new Refusal("limit_reached", issue.message, { field, reason: issue.params.limit });
  }
  return new Refusal("invalid_input", `${field}: ${issue?.message}`, { field });
}
