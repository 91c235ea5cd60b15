import { LIMITS, Refusal, type UserId } from "@rtgo/shared";
import { type Context, inTransaction } from "../../core/context";
import { lockUser } from "./lock";

/** A limit on what one account has stored. */
export interface Quota {
  limit: keyof typeof LIMITS;
  message: string;
  used(tx: Context, userId: UserId): Promise<number>;
}

/**
 * Runs `write`, and undoes it if it grew the account past a quota. So an account that is already
 * past one can still change and shrink what it has.
 */
export const withinQuotas = <T>(
  ctx: Context,
  userId: UserId,
  quotas: Quota[],
  write: (tx: Context) => Promise<T>,
): Promise<T> =>
  inTransaction(ctx, async (tx) => {
    await lockUser(tx, userId);
    const ceilings = new Map<Quota, number>();
    for (const quota of quotas) {
      ceilings.set(quota, Math.max(LIMITS[quota.limit], await quota.used(tx, userId)));
    }
    const written = await write(tx);
    for (const [quota, ceiling] of ceilings) {
      if ((await quota.used(tx, userId)) <= ceiling) continue;
      throw new Refusal("limit_reached", quota.message, { reason: quota.limit });
    }
    return written;
  });
