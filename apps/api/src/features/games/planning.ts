import {
  answersByStart,
  DEADLINE_REMINDER_LEAD_MS,
  endsAfterStart,
  type GameId,
  type GameInput,
  meetsByStart,
  type Plan,
  Refusal,
  REMINDER_LEAD_MS,
  type UserId,
} from "@rtgo/shared";
import { and, eq, sql } from "drizzle-orm";
import { askToRefresh, type Context, inTransaction } from "../../core/context";
import { theRow } from "../../core/db/rows";
import type { Charge } from "../../core/rate-limit/limiter";
import { inGameTransaction, lockOwnGame, requireOpen } from "./access";
import { planOf, requireOwnBattlefield } from "./battlefield";
import { announceNewPlan } from "./invitations/new-plan";
import { settleWaitlist } from "./invitations/places";
import { announceGame } from "./invitees";
import { type GameRow, games } from "./schema";

interface Times {
  startAt: string;
  endAt: string | null;
  answerBy: string | null;
  meetAt: string | null;
}

function toSchedule(ctx: Context, { startAt, endAt, answerBy, meetAt }: Times) {
  if (!endsAfterStart({ startAt, endAt })) {
    throw new Refusal("invalid_input", "endAt: Must be after the start", { field: "endAt" });
  }
  if (!answersByStart({ startAt, answerBy })) {
    const message = "answerBy: Must not be after the start";
    throw new Refusal("invalid_input", message, { field: "answerBy" });
  }
  if (!meetsByStart({ startAt, meetAt })) {
    throw new Refusal("invalid_input", "meetAt: Must not be after the start", { field: "meetAt" });
  }
  const remindAt = answerBy
    ? Date.parse(answerBy) - DEADLINE_REMINDER_LEAD_MS
    : Date.parse(startAt) - REMINDER_LEAD_MS;
  return {
    startAt: new Date(startAt),
    endAt: endAt === null ? null : new Date(endAt),
    answerBy: answerBy === null ? null : new Date(answerBy),
    meetAt: meetAt === null ? null : new Date(meetAt),
    reminderDueAt: remindAt > ctx.clock.now() ? new Date(remindAt) : null,
  };
}

export async function createGame(
  ctx: Context,
  organizerId: UserId,
  {
    startAt,
    endAt = null,
    answerBy = null,
    meetAt = null,
    notes,
    timeZone = "UTC",
    ...rest
  }: GameInput & { clientId?: string },
): Promise<GameId> {
  const schedule = toSchedule(ctx, { startAt, endAt, answerBy, meetAt });
  const { clientId } = rest;
  const isRepeat =
    clientId &&
    (await ctx.db.$count(
      games,
      and(eq(games.organizerId, organizerId), eq(games.clientId, clientId)),
    ));

  async function insert(tx: Context) {
    if (rest.battlefieldId) await requireOwnBattlefield(tx, organizerId, rest.battlefieldId);
    const rows = await tx.db
      .insert(games)
      .values({ ...rest, ...schedule, organizerId, timeZone, notes: notes || null })
      .onConflictDoUpdate({
        target: [games.organizerId, games.clientId],
        set: { clientId: sql`excluded.client_id` },
      })
      .returning({ id: games.id });
    const { id } = theRow(rows);
    askToRefresh(tx, [organizerId], "games", id);
    return id;
  }
  const charges: Charge[] = isRepeat ? [] : [{ name: "gamesPerDay", subject: organizerId }];
  return ctx.limiter.spendOn(charges, () => inTransaction(ctx, insert));
}

/** `earlierPlan` is for a caller that has already changed the battlefield. */
export async function revise(
  tx: Context,
  game: GameRow,
  changes: Partial<GameRow>,
  earlierPlan?: Plan,
) {
  const rows = await tx.db
    .update(games)
    .set({ ...changes, revision: game.revision + 1 })
    .where(eq(games.id, game.id))
    .returning();
  const revised = theRow(rows);
  const before = earlierPlan ?? (await planOf(tx, game));
  const after = await planOf(tx, revised);
  if (!Bun.deepEquals(before, after)) await announceNewPlan(tx, revised, before, after);
  if (revised.places !== game.places) await settleWaitlist(tx, revised);
  await announceGame(tx, game);
}

export function updateGame(
  ctx: Context,
  userId: UserId,
  id: GameId,
  { startAt, endAt, answerBy, meetAt, notes, ...rest }: Partial<GameInput>,
): Promise<void> {
  return inGameTransaction(ctx, id, "organizer", async (tx) => {
    if (rest.battlefieldId) await requireOwnBattlefield(tx, userId, rest.battlefieldId);
    const game = await lockOwnGame(tx, userId, id);
    requireOpen(game);
    const { battlefieldId = game.battlefieldId } = rest;
    if (game.state === "live" && battlefieldId !== game.battlefieldId) {
      throw new Refusal("game_live", "A live game keeps the battlefield that it started with");
    }

    const orStored = (given: string | null | undefined, stored: Date | null) =>
      given === undefined ? (stored?.toISOString() ?? null) : given;
    const schedule = toSchedule(tx, {
      startAt: startAt ?? game.startAt.toISOString(),
      endAt: orStored(endAt, game.endAt),
      answerBy: orStored(answerBy, game.answerBy),
      meetAt: orStored(meetAt, game.meetAt),
    });
    const remindedOf = (times: typeof schedule) => (times.answerBy ?? times.startAt).getTime();
    const sameReminder = remindedOf(schedule) === remindedOf(game);
    await revise(tx, game, {
      ...rest,
      ...schedule,
      reminderDueAt: sameReminder ? game.reminderDueAt : schedule.reminderDueAt,
      notes: notes === undefined ? game.notes : notes || null,
    });
  });
}
