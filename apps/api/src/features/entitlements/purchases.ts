import { Refusal, type StorePurchase, type UserId } from "@rtgo/shared";
import { eq } from "drizzle-orm";
import { type Context, inTransaction } from "../../core/context";
import { acknowledgeWaiting } from "./acknowledgement";
import { type PurchaseSource, savePurchase } from "./save-purchase";
import { purchases } from "./schema";

async function saveAndAcknowledge(ctx: Context, purchase: StorePurchase, source: PurchaseSource) {
  const saved = await inTransaction(ctx, (tx) => savePurchase(tx, purchase, source));
  await acknowledgeWaiting(ctx, eq(purchases.id, purchase.id));
  return saved;
}

/**
 * The one way in for what a store says by itself: a purchase, a renewal, a failed payment, a refund.
 * It answers false for a repeat, an older update, or a purchase whose account can't be told. With
 * `proof`, the store can be asked about a purchase that no phone has brought.
 */
export const applyStoreUpdate = async (
  ctx: Context,
  update: StorePurchase,
  proof?: string,
): Promise<boolean> => (await saveAndAcknowledge(ctx, update, { proof })).changed;

export async function redeemProof(ctx: Context, userId: UserId, proof: string): Promise<void> {
  if (!ctx.store) {
    throw new Refusal("purchases_unavailable", "Purchases aren't available on this server");
  }
  const purchase = await ctx.store.verify(proof, { accountToken: userId }).catch((err) => {
    ctx.log.warn({ err }, "the store did not answer");
    throw new Refusal("unavailable", "The store can't be reached. Try again.");
  });
  if (!purchase) throw new Refusal("proof_rejected", "The store does not know this purchase");
  const { ownerId } = await saveAndAcknowledge(ctx, purchase, { proof, broughtBy: userId });
  if (ownerId !== userId) {
    throw new Refusal("purchase_taken", "This purchase unlocks another account");
  }
}
