import { type AccessList, type PageQuery, toIso } from "@rtgo/shared";
import { and, eq, exists, gt, or, sql } from "drizzle-orm";
import { z } from "zod";
import { type Context, currentDate } from "../../core/context";
import { readCursor, toPage } from "../../core/db/paging";
import { users } from "../users/schema";
import { loadAccess } from "./access";
import { grants, grantToAll, purchases } from "./schema";

/** For the operator. A page leaves out those whose access has ended, so it may be short. */
export async function listAccess(ctx: Context, query: PageQuery): Promise<AccessList> {
  const after = readCursor(query, z.guid());
  const hasRowIn = (table: typeof grants | typeof purchases) =>
    exists(ctx.db.select({ id: table.userId }).from(table).where(eq(table.userId, users.id)));
  const rows = await ctx.db
    .select({ userId: users.id, username: users.username })
    .from(users)
    .where(
      and(
        or(hasRowIn(grants), hasRowIn(purchases)),
        after ? sql`${users.id} > ${after}` : undefined,
      ),
    )
    .orderBy(users.id)
    .limit(query.limit + 1);
  const page = toPage(rows, query, ({ userId }) => userId);
  const accessOf = await loadAccess(
    ctx,
    page.items.map(({ userId }) => userId),
  );

  const items = page.items.flatMap((user) => {
    const { ownGrantUntil, bought, now } = accessOf(user.userId);
    const sources = [{ status: "granted", until: ownGrantUntil } as const, bought].flatMap((each) =>
      each?.until && each.until > now ? { status: each.status, until: toIso(each.until) } : [],
    );
    return sources.length > 0 ? { ...user, sources } : [];
  });
  const [all] = await ctx.db
    .select()
    .from(grantToAll)
    .where(gt(grantToAll.until, currentDate(ctx)));
  return { ...page, items, allUntil: all?.until.toISOString() ?? null };
}
