import { and, desc, eq, lte } from "drizzle-orm";
import type { Context } from "../../../core/context";
import { answerReceipts } from "./schema";

/** Far more than phones can have on their way. An older answer would be refused by its version. */
const MAX_RECEIPTS = 100;

export type Receipt = typeof answerReceipts.$inferInsert;

export async function hasArrived(tx: Context, { invitationId, kind, clientId }: Receipt) {
  const same = and(
    eq(answerReceipts.invitationId, invitationId),
    eq(answerReceipts.kind, kind),
    eq(answerReceipts.clientId, clientId),
  );
  return (await tx.db.$count(answerReceipts, same)) > 0;
}

export async function isFirstArrival(tx: Context, receipt: Receipt) {
  const written = await tx.db
    .insert(answerReceipts)
    .values(receipt)
    .onConflictDoNothing()
    .returning();
  if (written.length === 0) return false;

  const ofInvitation = eq(answerReceipts.invitationId, receipt.invitationId);
  const newestDropped = tx.db
    .select({ seq: answerReceipts.seq })
    .from(answerReceipts)
    .where(ofInvitation)
    .orderBy(desc(answerReceipts.seq))
    .offset(MAX_RECEIPTS)
    .limit(1);
  await tx.db
    .delete(answerReceipts)
    .where(and(ofInvitation, lte(answerReceipts.seq, newestDropped)));
  return true;
}
