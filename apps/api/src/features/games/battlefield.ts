import {
  type GameBattlefield,
  type BattlefieldId,
  type Plan,
  planOfGame,
  Refusal,
  type UserId,
} from "@rtgo/shared";
import { and, eq } from "drizzle-orm";
import type { Context } from "../../core/context";
import { battlefields } from "../battlefields/schema";
import { gameBattlefields, type GameRow } from "./schema";

/** Also keeps the battlefield from being deleted until the transaction ends. */
export async function requireOwnBattlefield(tx: Context, userId: UserId, id: BattlefieldId) {
  const [own] = await tx.db
    .select({ id: battlefields.id })
    .from(battlefields)
    .where(and(eq(battlefields.id, id), eq(battlefields.ownerId, userId)))
    .for("key share");
  if (!own) throw new Refusal("not_found", "No such battlefield", { field: "battlefieldId" });
}

async function currentBattlefield(ctx: Context, id: BattlefieldId | null) {
  if (!id) return null;
  const [row] = await ctx.db.select().from(battlefields).where(eq(battlefields.id, id));
  return row ?? null;
}

export async function snapshotBattlefield(tx: Context, game: GameRow) {
  const battlefield = await currentBattlefield(tx, game.battlefieldId);
  if (!battlefield) return;
  const { name, centerLat, centerLng, features } = battlefield;
  await tx.db
    .insert(gameBattlefields)
    .values({ gameId: game.id, name, centerLat, centerLng, features });
}

export async function battlefieldOf(ctx: Context, game: GameRow): Promise<GameBattlefield | null> {
  if (!game.liveStartedAt) return currentBattlefield(ctx, game.battlefieldId);
  const [snapshot] = await ctx.db
    .select()
    .from(gameBattlefields)
    .where(eq(gameBattlefields.gameId, game.id));
  return snapshot ?? null;
}

export async function planOf(ctx: Context, game: GameRow): Promise<Plan> {
  const { startAt, endAt, meetAt, meetingPoint, battlefieldId } = game;
  // A live game is played on its copy, wherever the battlefield has gone since.
  const source = game.liveStartedAt ? gameBattlefields : battlefields;
  const [battlefield] = battlefieldId
    ? await ctx.db
        .select({ name: source.name, centerLat: source.centerLat, centerLng: source.centerLng })
        .from(source)
        .where(
          game.liveStartedAt
            ? eq(gameBattlefields.gameId, game.id)
            : eq(battlefields.id, battlefieldId),
        )
    : [];
  return planOfGame({
    startAt: startAt.toISOString(),
    endAt: endAt?.toISOString() ?? null,
    meetAt: meetAt?.toISOString() ?? null,
    meetingPoint,
    battlefieldId,
    battlefield: battlefield ?? null,
  });
}
