import type { BattlefieldChange, BattlefieldId, UserId } from "@rtgo/shared";
import { and, eq } from "drizzle-orm";
import { type Context, inTransaction } from "../../core/context";
import { battlefields } from "../battlefields/schema";
import { lockOwnBattlefield, updateBattlefield } from "../battlefields/service";
import { lockUser } from "../users/lock";
import { lockGames } from "./access";
import { planOf } from "./battlefield";
import { isUpcomingAt } from "./lists";
import { revise } from "./planning";
import { games } from "./schema";

const plannedOn = (id: BattlefieldId) =>
  and(eq(games.battlefieldId, id), eq(games.state, "planned"));

/** Saves the battlefield, and revises the upcoming games that use it. */
export const changeBattlefield = (
  ctx: Context,
  ownerId: UserId,
  id: BattlefieldId,
  change: BattlefieldChange,
) =>
  inTransaction(ctx, async (tx) => {
    await lockUser(tx, ownerId);
    await lockOwnBattlefield(tx, ownerId, id);
    const upcoming = and(plannedOn(id), isUpcomingAt(tx.clock.now()));
    const affected = [];
    for (const game of await lockGames(tx, upcoming)) {
      affected.push({ game, before: await planOf(tx, game) });
    }
    const saved = await updateBattlefield(tx, ownerId, id, change);
    for (const { game, before } of affected) await revise(tx, game, {}, before);
    return saved;
  });

/** Takes the battlefield off the planned games that use it, which changes their plan. */
export const deleteBattlefield = (ctx: Context, ownerId: UserId, id: BattlefieldId) =>
  inTransaction(ctx, async (tx) => {
    await lockOwnBattlefield(tx, ownerId, id);
    for (const game of await lockGames(tx, plannedOn(id)))
      await revise(tx, game, { battlefieldId: null });
    await tx.db.delete(battlefields).where(eq(battlefields.id, id));
  });
