import { Refusal, type StorePurchase, type UserId } from "@rtgo/shared";
import { and, eq, lt } from "drizzle-orm";
import { type Context, inTransaction } from "../../core/context";
import { theRow } from "../../core/db/rows";
import { announceChange } from "./announce";
import { purchases } from "./schema";

const toColumns = ({ plan, state, expiresAt, updatedAt }: StorePurchase) => ({
  plan,
  state,
  expiresAt: new Date(expiresAt),
  updatedAt: new Date(updatedAt),
});

/**
 * The one way in for what a store says later: a renewal, a failed payment, a refund. It answers
 * false, and changes nothing, for a repeat, an older update, or a purchase that no account holds.
 */
export async function applyStoreUpdate(ctx: Context, update: StorePurchase): Promise<boolean> {
  const next = toColumns(update);
  const outdated = and(eq(purchases.id, update.id), lt(purchases.updatedAt, next.updatedAt));
  const owner = { userId: purchases.userId };

  return inTransaction(ctx, async (tx) => {
    // A purchase that was never approved must not use up the trial.
    const [unapproved] =
      update.state === "expired"
        ? await tx.db
            .delete(purchases)
            .where(and(outdated, eq(purchases.state, "pending")))
            .returning(owner)
        : [];
    const [changed] = unapproved
      ? [unapproved]
      : await tx.db.update(purchases).set(next).where(outdated).returning(owner);

    if (changed) announceChange(tx, changed.userId);
    return changed !== undefined;
  });
}

/** Ties a purchase to the first account that brings it. */
export const claimPurchase = (
  ctx: Context,
  userId: UserId,
  purchase: StorePurchase,
  proof: string | null,
) =>
  inTransaction(ctx, async (tx) => {
    const added = await tx.db
      .insert(purchases)
      .values({ id: purchase.id, userId, proof, ...toColumns(purchase) })
      .onConflictDoNothing()
      .returning({ id: purchases.id });
    if (added.length > 0) return announceChange(tx, userId);

    const named = eq(purchases.id, purchase.id);
    const held = theRow(await tx.db.select().from(purchases).where(named).for("update"));
    if (held.userId !== userId) {
      throw new Refusal("purchase_taken", "This purchase unlocks another account");
    }
    if (await applyStoreUpdate(tx, purchase)) {
      await tx.db.update(purchases).set({ proof }).where(named);
    }
  });

export async function redeemProof(ctx: Context, userId: UserId, proof: string): Promise<void> {
  if (!ctx.store) {
    throw new Refusal("purchases_unavailable", "Purchases aren't available on this server");
  }
  const purchase = await ctx.store.verify(proof).catch((err) => {
    ctx.log.warn({ err }, "the store did not answer");
    throw new Refusal("unavailable", "The store can't be reached. Try again.");
  });
  if (!purchase) throw new Refusal("proof_rejected", "The store does not know this purchase");
  await claimPurchase(ctx, userId, purchase, proof);
}
