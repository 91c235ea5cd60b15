import {
  accessAt,
  type Entitlement,
  isSubscribed,
  Refusal,
  STORE_STATES,
  toIso,
  type UserId,
} from "@rtgo/shared";
import { desc, eq, gt, inArray } from "drizzle-orm";
import { type Context, currentDate } from "../../core/context";
import { users } from "../users/schema";
import { askAboutRenewal, honouredUntil, mayHaveRenewed } from "./renewal";
import { grants, grantToAll, type PurchaseRow, purchases } from "./schema";

const verdictOn = (row: PurchaseRow, now: number) =>
  accessAt(
    { purchase: { state: row.state, expiresAt: honouredUntil(row) }, grantedUntil: null },
    now,
  );

/** Of several purchases: the longest, or else one that can be resumed, or else the last heard of. */
function mainOf(held: PurchaseRow[], now: number): PurchaseRow | undefined {
  const rank = (row: PurchaseRow) => {
    const { until, status } = verdictOn(row, now);
    return until ?? Number(isSubscribed(status));
  };
  return held.toSorted((a, b) => rank(b) - rank(a))[0];
}

const readSources = (ctx: Context, userIds: UserId[]) =>
  ctx.db
    .select({ userId: users.id, purchase: purchases, own: grants.until, all: grantToAll.until })
    .from(users)
    .leftJoin(purchases, eq(purchases.userId, users.id))
    .leftJoin(grants, eq(grants.userId, users.id))
    .leftJoin(grantToAll, gt(grantToAll.until, currentDate(ctx)))
    .where(inArray(users.id, userIds))
    .orderBy(desc(purchases.updatedAt));

function accessFrom(rows: Awaited<ReturnType<typeof readSources>>, now: number) {
  const held = rows.flatMap(({ purchase }) => purchase ?? []);
  const main = mainOf(held, now);
  const ownGrantUntil = rows[0]?.own?.getTime() ?? null;
  const grantedUntil = Math.max(ownGrantUntil ?? 0, rows[0]?.all?.getTime() ?? 0) || null;
  const purchase = main ? { state: main.state, expiresAt: honouredUntil(main) } : null;
  return {
    ...accessAt({ purchase, grantedUntil }, now),
    now,
    held,
    main,
    ownGrantUntil,
    /** What the main purchase would give with no grant beside it. */
    bought: main && verdictOn(main, now),
    renews: held.some((row) => STORE_STATES[row.state].renews && verdictOn(row, now).until),
  };
}

export type UserAccess = ReturnType<typeof accessFrom>;

/** What these users have now. The store is asked before a purchase is taken to have run out. */
export async function loadAccess(
  ctx: Context,
  userIds: UserId[],
): Promise<(userId: UserId) => UserAccess> {
  let rows = await readSources(ctx, userIds);
  let now = ctx.clock.now();
  const overdue = rows.flatMap(({ purchase }) =>
    purchase && mayHaveRenewed(purchase, now) ? purchase : [],
  );
  if (overdue.length > 0) {
    await Promise.all(overdue.map((row) => askAboutRenewal(ctx, row)));
    rows = await readSources(ctx, userIds);
    now = ctx.clock.now();
  }
  const byUser = Map.groupBy(rows, ({ userId }) => userId);
  return (userId) => accessFrom(byUser.get(userId) ?? [], now);
}

const accessOf = async (ctx: Context, userId: UserId) => (await loadAccess(ctx, [userId]))(userId);

/** Refuses a user without access. Otherwise says when to ask again, in epoch milliseconds. */
export async function requireEntitlement(ctx: Context, userId: UserId): Promise<number> {
  const { until } = await accessOf(ctx, userId);
  if (until === null) throw new Refusal("entitlement_required", "This needs a subscription");
  return until;
}

export async function describeEntitlement(ctx: Context, userId: UserId): Promise<Entitlement> {
  const access = await accessOf(ctx, userId);
  const { now, held, main, bought, ownGrantUntil, status, until, renews } = access;
  const pastEnds = [main?.expiresAt.getTime(), ownGrantUntil].flatMap((end) =>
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
    renews,
    trialUsed: held.some((row) => row.state !== "pending"),
    purchaseId: main?.id ?? null,
    besideGrant:
      status === "granted" && bought
        ? { status: bought.status, expiresAt: bought.until === null ? null : toIso(bought.until) }
        : undefined,
    checkedAt: toIso(now),
  };
}
