import { type StorePurchase, type UserId, userIdSchema } from "@rtgo/shared";
import { eq, sql } from "drizzle-orm";
import { type Context, currentDate } from "../../core/context";
import { users } from "../users/schema";
import { announceChange } from "./announce";
import { type PurchaseRow, purchases, replacedPurchases } from "./schema";

export interface PurchaseSource {
  proof?: string;
  /** The account whose phone sent it. A store's notification has none. */
  broughtBy?: UserId;
}

interface Saved {
  ownerId: UserId | undefined;
  changed: boolean;
}

/** A proof and a notification often arrive together, before there is a row to lock. */
async function lockPurchases(tx: Context, { id, replaces }: StorePurchase) {
  for (const each of (replaces ? [id, replaces] : [id]).toSorted()) {
    await tx.db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${each}, 0))`);
  }
}

const heldPurchase = async (tx: Context, id: string): Promise<PurchaseRow | undefined> =>
  (await tx.db.select().from(purchases).where(eq(purchases.id, id)))[0];

/** The account that the store names, unless it has been deleted. */
async function buyerOf(tx: Context, { accountToken }: StorePurchase) {
  const userId = userIdSchema.safeParse(accountToken).data;
  if (!userId) return undefined;
  const named = tx.db.select({ id: users.id }).from(users).where(eq(users.id, userId));
  return (await named.for("key share"))[0]?.id;
}

/** Ends a purchase for good, and gives its holder. The store may go on calling it active. */
async function retire(tx: Context, id: string): Promise<UserId | undefined> {
  await tx.db.insert(replacedPurchases).values({ id }).onConflictDoNothing();
  const old = await heldPurchase(tx, id);
  if (old && old.state !== "expired") {
    await tx.db
      .update(purchases)
      .set({ state: "expired", expiresAt: currentDate(tx) })
      .where(eq(purchases.id, id));
    announceChange(tx, old.userId);
  }
  return old?.userId;
}

const toColumns = ({ plan, state, expiresAt, updatedAt }: StorePurchase) => ({
  plan,
  state,
  expiresAt: new Date(expiresAt),
  updatedAt: new Date(updatedAt),
});

async function add(tx: Context, purchase: StorePurchase, userId: UserId, proof?: string) {
  const awaitsAcknowledgement = tx.store?.acknowledge !== undefined;
  await tx.db
    .insert(purchases)
    .values({ id: purchase.id, userId, proof, awaitsAcknowledgement, ...toColumns(purchase) });
  announceChange(tx, userId);
}

async function update(
  tx: Context,
  held: PurchaseRow,
  next: ReturnType<typeof toColumns> & { userId: UserId; proof?: string },
): Promise<boolean> {
  const named = eq(purchases.id, held.id);
  // A purchase that was never approved must not use up the trial.
  if (held.state === "pending" && next.state === "expired") {
    await tx.db.delete(purchases).where(named);
  } else await tx.db.update(purchases).set(next).where(named);

  // Stores stamp each answer anew. To announce each would make the phone ask again without end.
  const changed =
    next.userId !== held.userId ||
    next.state !== held.state ||
    next.plan !== held.plan ||
    next.expiresAt.getTime() !== held.expiresAt.getTime();
  if (changed) for (const userId of new Set([held.userId, next.userId])) announceChange(tx, userId);
  return changed;
}

/**
 * Stores what a store says, in whatever order it comes. A purchase belongs to the buyer that the
 * store names, or else to whoever holds it, held the one that it replaces, or first brings it.
 */
export async function savePurchase(
  tx: Context,
  purchase: StorePurchase,
  { proof, broughtBy }: PurchaseSource,
): Promise<Saved> {
  const { id, replaces, state } = purchase;
  await lockPurchases(tx, purchase);
  const buyerId = await buyerOf(tx, purchase);
  const held = await heldPurchase(tx, id);
  const isUnpaid = state === "pending" || (state === "expired" && held?.state === "pending");
  const earlierOwnerId = replaces && !isUnpaid ? await retire(tx, replaces) : undefined;
  const isReplaced = (await tx.db.$count(replacedPurchases, eq(replacedPurchases.id, id))) > 0;

  if (!held) {
    const ownerId = buyerId ?? earlierOwnerId ?? broughtBy;
    // A late notification of a wait that is over would bar the buyer from buying.
    if (!ownerId || (isUnpaid && !broughtBy)) return { ownerId, changed: false };
    const ended = { ...purchase, state: "expired", expiresAt: tx.clock.now() } as const;
    await add(tx, isReplaced ? ended : purchase, ownerId, proof);
    return { ownerId, changed: true };
  }

  if (isReplaced || purchase.updatedAt <= held.updatedAt.getTime()) {
    if (proof && !held.proof)
      await tx.db.update(purchases).set({ proof }).where(eq(purchases.id, id));
    return { ownerId: held.userId, changed: false };
  }
  // The App Store keeps the id when another of the app's accounts subscribes on the same Apple ID.
  const userId = buyerId ?? held.userId;
  const changed = await update(tx, held, { ...toColumns(purchase), userId, proof });
  return { ownerId: userId, changed };
}
