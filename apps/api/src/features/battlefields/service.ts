import {
  type Battlefield,
  type BattlefieldChange,
  type BattlefieldId,
  battlefieldIdSchema,
  instantSchema,
  type NewBattlefield,
  type PageQuery,
  Refusal,
  type UserId,
} from "@rtgo/shared";
import { and, desc, eq, getTableColumns, sql } from "drizzle-orm";
import { z } from "zod";
import { type Context, currentDate } from "../../core/context";
import { readCursor, toPage } from "../../core/db/paging";
import { theRow } from "../../core/db/rows";
import { withinQuotas } from "../users/quota";
import { BATTLEFIELD_QUOTAS } from "./quotas";
import { battlefields } from "./schema";

const ownedBy = (ownerId: UserId, id: BattlefieldId) =>
  and(eq(battlefields.id, id), eq(battlefields.ownerId, ownerId));

const withIsoTime = <Row extends { updatedAt: Date }>(row: Row) => ({
  ...row,
  updatedAt: row.updatedAt.toISOString(),
});

function found([row]: (typeof battlefields.$inferSelect)[]): Battlefield {
  if (!row) throw new Refusal("not_found", "No such battlefield");
  return withIsoTime(row);
}

export async function listBattlefields(ctx: Context, ownerId: UserId, page: PageQuery) {
  const after = readCursor(page, z.tuple([instantSchema, battlefieldIdSchema]));
  const { features, ...summary } = getTableColumns(battlefields);
  const rows = await ctx.db
    .select({ ...summary, featureCount: sql<number>`jsonb_array_length(${features})` })
    .from(battlefields)
    .where(
      and(
        eq(battlefields.ownerId, ownerId),
        after && sql`(${battlefields.updatedAt}, ${battlefields.id}) < (${after[0]}, ${after[1]})`,
      ),
    )
    .orderBy(desc(battlefields.updatedAt), desc(battlefields.id))
    .limit(page.limit + 1);
  return toPage(rows.map(withIsoTime), page, ({ updatedAt, id }) => [updatedAt, id]);
}

export async function getBattlefield(ctx: Context, ownerId: UserId, id: BattlefieldId) {
  return found(await ctx.db.select().from(battlefields).where(ownedBy(ownerId, id)));
}

export async function createBattlefield(ctx: Context, ownerId: UserId, input: NewBattlefield) {
  const values = { ...input, ownerId, updatedAt: currentDate(ctx) };
  const rows = await withinQuotas(ctx, ownerId, BATTLEFIELD_QUOTAS, (tx) =>
    tx.db
      .insert(battlefields)
      .values(values)
      .onConflictDoUpdate({
        target: [battlefields.ownerId, battlefields.clientId],
        set: { clientId: sql`excluded.client_id` },
      })
      .returning(),
  );
  return withIsoTime(theRow(rows));
}

export function updateBattlefield(
  ctx: Context,
  ownerId: UserId,
  id: BattlefieldId,
  { version: drawnOn, ...changes }: BattlefieldChange,
) {
  // The owner is locked meanwhile, so two saves take turns.
  return withinQuotas(ctx, ownerId, BATTLEFIELD_QUOTAS, async (tx) => {
    const stored = await getBattlefield(tx, ownerId, id);
    // A save that is sent again brings the stored features, and so is no conflict.
    const redrawn = changes.features && !Bun.deepEquals(changes.features, stored.features);
    if (redrawn && drawnOn !== undefined && drawnOn !== stored.version) {
      throw new Refusal("stale_battlefield", "The features were changed since that version", {
        field: "version",
      });
    }
    const version = stored.version + (redrawn ? 1 : 0);
    const values = { ...changes, version, updatedAt: currentDate(tx) };
    return found(
      await tx.db.update(battlefields).set(values).where(ownedBy(ownerId, id)).returning(),
    );
  });
}

/** The lock keeps a game from taking the battlefield until the transaction ends. */
export const lockOwnBattlefield = async (tx: Context, ownerId: UserId, id: BattlefieldId) =>
  found(await tx.db.select().from(battlefields).where(ownedBy(ownerId, id)).for("update"));
