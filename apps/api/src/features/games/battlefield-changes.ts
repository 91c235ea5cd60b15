import type { BattlefieldId, UserId } from "@rtgo/shared";
import { and, eq } from "drizzle-orm";
import { type Context, inTransaction } from "../../core/context";
import { battlefields } from "../battlefields/schema";
import { lockOwnBattlefield } from "../battlefields/service";
import { lockGames } from "./access";
import { revise } from "./planning";
import { games } from "./schema";

/** Takes the battlefield off the planned games that use it, which changes their plan. */
export const deleteBattlefield = (ctx: Context, ownerId: UserId, id: BattlefieldId) =>
  inTransaction(ctx, async (tx) => {
    await lockOwnBattlefield(tx, ownerId, id);
    const planned = and(eq(games.battlefieldId, id), eq(games.state, "planned"));
    for (const game of await lockGames(tx, planned))
      await revise(tx, game, { battlefieldId: null });
    await tx.db.delete(battlefields).where(eq(battlefields.id, id));
  });
