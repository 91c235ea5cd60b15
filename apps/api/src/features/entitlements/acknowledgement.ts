import { MINUTE, STORE_STATE_NAMES, STORE_STATES } from "@rtgo/shared";
import { and, eq, gt, inArray, type SQL } from "drizzle-orm";
import { type Context, currentDate } from "../../core/context";
import type { Job } from "../../core/jobs/job";
import { purchases } from "./schema";

const GRANTING_STATES = STORE_STATE_NAMES.filter((state) => STORE_STATES[state].access);

/** Tells the store of purchases that are stored and give access. One that fails stays waiting. */
export async function acknowledgeWaiting(ctx: Context, which?: SQL): Promise<void> {
  const acknowledge = ctx.store?.acknowledge;
  if (!acknowledge) return;
  const { awaitsAcknowledgement, state, expiresAt } = purchases;
  const givesAccess = and(inArray(state, GRANTING_STATES), gt(expiresAt, currentDate(ctx)));
  const waiting = await ctx.db
    .select({ id: purchases.id, plan: purchases.plan, accountToken: purchases.userId })
    .from(purchases)
    .where(and(awaitsAcknowledgement, givesAccess, which));

  await Promise.all(
    waiting.map((purchase) =>
      acknowledge(purchase).then(
        () =>
          ctx.db
            .update(purchases)
            .set({ awaitsAcknowledgement: false })
            .where(eq(purchases.id, purchase.id)),
        (err) => ctx.log.warn({ err }, "the store did not take an acknowledgement"),
      ),
    ),
  );
}

export const retryAcknowledgements: Job = {
  name: "retry-acknowledgements",
  everyMs: 10 * MINUTE,
  run: (ctx) => acknowledgeWaiting(ctx),
};
