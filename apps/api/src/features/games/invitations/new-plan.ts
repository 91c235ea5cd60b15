import { meaningOf, type Plan } from "@rtgo/shared";
import { eq } from "drizzle-orm";
import type { Context } from "../../../core/context";
import { sendNotice } from "../../notices/send";
import type { GameRow } from "../schema";
import { answeredPlan, outdatedPlan } from "./present";
import { type InvitationRow, invitations } from "./schema";
import { nextVersion, saveInvitations } from "./store";

const RECENT_PLANS = 5;

/** The recent plans, for an answer still on its way, and the one that the invitee answered. */
function plansWorthKeeping(row: InvitationRow) {
  const answered = answeredPlan(row);
  const firstRecent = row.plans.length - RECENT_PLANS;
  return row.plans.filter(({ plan }, at) => plan === answered || at >= firstRecent);
}

/**
 * Gives every invitation a new version, so that an accept shows which plan it was an answer to.
 * The game must be locked.
 */
export async function announceNewPlan(tx: Context, game: GameRow, before: Plan, after: Plan) {
  const rows = await tx.db.select().from(invitations).where(eq(invitations.gameId, game.id));
  const saved = await saveInvitations(
    tx,
    rows.map((row) => {
      const next = nextVersion(tx, row);
      const plans = [...plansWorthKeeping(row), { version: next.version, plan: after }];
      return { ...row, ...next, plans };
    }),
  );

  const told = saved.filter((row) => meaningOf(row).toldOfChanges);
  for (const [needsReconfirm, group] of Map.groupBy(told, (row) => outdatedPlan(row) !== null)) {
    await sendNotice(
      tx,
      group.map(({ inviteeId }) => inviteeId),
      { kind: "game_changed", gameTitle: game.title, before, after, needsReconfirm },
      { gameId: game.id, actorId: game.organizerId },
    );
  }
}
