import { changedParts, isOpen, meaningOf, phaseOf, type Plan } from "@rtgo/shared";
import { eq } from "drizzle-orm";
import type { Context } from "../../../core/context";
import { theRow } from "../../../core/db/rows";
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

/** A plan stored without its battlefield's centre is taken to have had the one before this edit. */
function withCenter(plan: Plan, before: Plan): Plan {
  const lacksIt = !plan.battlefieldCenter && plan.battlefieldId === before.battlefieldId;
  return lacksIt ? { ...plan, battlefieldCenter: before.battlefieldCenter } : plan;
}

/** Someone who asked by the link has seen only the times, so nothing else changes for them. */
function asSeenBy(row: InvitationRow, plan: Plan, after: Plan): Plan {
  const { awaitsApproval, seesGame } = meaningOf(row);
  return awaitsApproval && !seesGame
    ? { ...after, startAt: plan.startAt, endAt: plan.endAt }
    : plan;
}

/**
 * The plan that the invitee must be told is gone, if any. Small moves of the battlefield add up, so
 * those that they last heard of and that they accepted count too.
 */
function supersededPlan(row: InvitationRow, before: Plan, after: Plan): Plan | undefined {
  const accepted = meaningOf(row).answer === "accepted" && !outdatedPlan(row);
  return [before, row.plans.at(-1)?.plan, accepted ? answeredPlan(row) : undefined].find(
    (plan) => plan && changedParts(plan, after).length > 0,
  );
}

/**
 * Gives a new version to each invitation for which the plan is new, so that an accept shows which
 * plan it was an answer to. The game must be locked.
 */
export async function announceNewPlan(tx: Context, game: GameRow, before: Plan, after: Plan) {
  const stored = await tx.db.select().from(invitations).where(eq(invitations.gameId, game.id));
  const updates = stored.map((storedRow) => {
    const asSeen = (plan: Plan) => asSeenBy(storedRow, withCenter(plan, before), after);
    const seenPlans = storedRow.plans.map(({ version, plan }) => ({ version, plan: asSeen(plan) }));
    const row = { ...storedRow, plans: seenPlans };
    const superseded = supersededPlan(row, asSeen(before), after);
    if (!superseded) return { row };
    const next = nextVersion(tx, row);
    const plans = [...plansWorthKeeping(row), { version: next.version, plan: after }];
    return { row: { ...row, ...next, plans }, superseded };
  });
  await saveInvitations(
    tx,
    updates.map(({ row }) => row),
  );

  // A game that was moved into the past can't be answered, so it asks nobody.
  const canAnswer = isOpen(phaseOf(game, tx.clock.now()));
  const hasNewStart = canAnswer && before.startAt !== after.startAt;
  const told = updates.flatMap(({ row, superseded }) => {
    const { toldOfChanges, toldOfNewStart } = meaningOf(row);
    if (!superseded || !(toldOfChanges || (toldOfNewStart && hasNewStart))) return [];
    const needsReconfirm = canAnswer && outdatedPlan(row) !== null;
    const change = { before: superseded, after, needsReconfirm };
    return [{ userId: row.inviteeId, change }];
  });
  for (const group of Map.groupBy(told, ({ change }) => JSON.stringify(change)).values()) {
    await sendNotice(
      tx,
      group.map(({ userId }) => userId),
      { kind: "game_changed", gameTitle: game.title, ...theRow(group).change },
      { gameId: game.id, actorId: game.organizerId },
    );
  }
}
