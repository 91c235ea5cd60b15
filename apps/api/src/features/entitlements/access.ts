import {
  accessAt,
  type Entitlement,
  Refusal,
  STORE_STATES,
  toIso,
  type UserId,
} from "@rtgo/shared";
import { desc, eq } from "drizzle-orm";
import type { Context } from "../../core/context";
import { users } from "../users/schema";
import { askAboutRenewal, honouredUntil, mayHaveRenewed } from "./renewal";
import { grants, type PurchaseRow, purchases } from "./schema";

const accessEnd = (row: PurchaseRow, now: number) =>
  STORE_STATES[row.state].access && honouredUntil(row) > now ? honouredUntil(row) : 0;

async function readAccess(ctx: Context, userId: UserId) {
  const rows = await ctx.db
    .select({ purchase: purchases, grantedUntil: grants.until })
    .from(users)
    .leftJoin(purchases, eq(purchases.userId, users.id))
    .leftJoin(grants, eq(grants.userId, users.id))
    .where(eq(users.id, userId))
    .orderBy(desc(purchases.updatedAt));
  const now = ctx.clock.now();
  const held = rows.flatMap(({ purchase }) => purchase ?? []);
  // Of several purchases the one that lasts longest counts, or else the one last heard of.
  const [main] = held.toSorted((a, b) => accessEnd(b, now) - accessEnd(a, now));
  const grantedUntil = rows[0]?.grantedUntil?.getTime() ?? null;
  const purchase = main ? { state: main.state, expiresAt: honouredUntil(main) } : null;
  return { now, held, main, grantedUntil, ...accessAt({ purchase, grantedUntil }, now) };
}

/** What the user has now. The store is asked before a purchase is taken to have run out. */
async function currentAccess(ctx: Context, userId: UserId) {
  const access = await readAccess(ctx, userId);
  const overdue = access.held.filter((row) => mayHaveRenewed(row, access.now));
  if (overdue.length === 0) return access;
  await Promise.all(overdue.map((row) => askAboutRenewal(ctx, row)));
  return readAccess(ctx, userId);
}

/** Refuses a user without access. Otherwise says when to ask again, in epoch milliseconds. */
export async function requireEntitlement(ctx: Context, userId: UserId): Promise<number> {
  const { until } = await currentAccess(ctx, userId);
  if (until === null) throw new Refusal("entitlement_required", "This needs a subscription");
  return until;
}

export async function describeEntitlement(ctx: Context, userId: UserId): Promise<Entitlement> {
  const { now, held, main, grantedUntil, status, until } = await currentAccess(ctx, userId);
  const pastEnds = [main?.expiresAt.getTime(), grantedUntil].flatMap((end) =>
    end && end <= now ? end : [],
  );
  const expiresAt = until ?? (pastEnds.length > 0 ? Math.max(...pastEnds) : null);
  return {
    userId,
    active: until !== null,
    status,
    plan: main?.plan ?? null,
    inTrial: status === "trial",
    expiresAt: expiresAt === null ? null : toIso(expiresAt),
    renews: held.some((row) => STORE_STATES[row.state].renews && accessEnd(row, now) > 0),
    trialUsed: held.some((row) => row.state !== "pending"),
    purchaseId: main?.id ?? null,
    checkedAt: toIso(now),
  };
}
