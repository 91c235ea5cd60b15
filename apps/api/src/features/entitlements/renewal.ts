import { HOUR, MINUTE, STORE_STATES } from "@rtgo/shared";
import { eq } from "drizzle-orm";
import { type Context, currentDate } from "../../core/context";
import { applyStoreUpdate } from "./purchases";
import { type PurchaseRow, purchases } from "./schema";

const ASK_AGAIN_MS = MINUTE;
const LEEWAY_MS = HOUR;

const sinceExpiry = (moment: Date | null, { expiresAt }: PurchaseRow): moment is Date =>
  moment !== null && moment >= expiresAt;

const nextAskAt = (row: PurchaseRow): number =>
  sinceExpiry(row.storeAskedAt, row)
    ? row.storeAskedAt.getTime() + ASK_AGAIN_MS
    : row.expiresAt.getTime();

/** It has run out, and the store may have renewed it without telling us yet. */
export const mayHaveRenewed = (row: PurchaseRow, now: number): boolean =>
  row.proof !== null && STORE_STATES[row.state].access && now >= nextAskAt(row);

/** The purchase's expiry, put off from retry to retry while a renewal can't be confirmed. */
export function honouredUntil(row: PurchaseRow): number {
  const expiresAt = row.expiresAt.getTime();
  const inDoubt = STORE_STATES[row.state].renews && !sinceExpiry(row.storeAnsweredAt, row);
  return inDoubt ? Math.min(nextAskAt(row), expiresAt + LEEWAY_MS) : expiresAt;
}

export async function askAboutRenewal(
  ctx: Context,
  { id, proof, userId }: PurchaseRow,
): Promise<void> {
  const answer =
    proof === null
      ? null
      : await ctx.store?.verify(proof, { accountToken: userId }).catch((err) => {
          ctx.log.warn({ err }, "the store did not answer");
        });
  if (answer) await applyStoreUpdate(ctx, answer);
  const now = currentDate(ctx);
  await ctx.db
    .update(purchases)
    .set({ storeAskedAt: now, storeAnsweredAt: answer === undefined ? undefined : now })
    .where(eq(purchases.id, id));
}
