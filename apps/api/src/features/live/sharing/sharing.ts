import type { GameId, UserId } from "@rtgo/shared";
import { and, eq, lt } from "drizzle-orm";
import { type Context, inTransaction } from "../../../core/context";
import type { Caller } from "../../../core/tokens";
import { publishSeatChanges, seatOf, takeSeat, toSeatChanges } from "../positions/seats";
import { readPlayer } from "../roster";
import { positions, seats } from "../schema";
import { isSharedByAnother } from "./sharing-phone";

type SeatRow = typeof seats.$inferSelect;

/** Locks the seat, so that a commit of fixes comes wholly before the change or after it. */
export function changeSeat(
  ctx: Context,
  gameId: GameId,
  userId: UserId,
  decide: (seat: SeatRow) => Partial<SeatRow> | undefined,
) {
  return inTransaction(ctx, async (tx) => {
    const [seat] = await tx.db.select().from(seats).where(seatOf(gameId, userId)).for("update");
    const change = seat && decide(seat);
    if (!change) return;
    const changed = await tx.db
      .update(seats)
      .set({ ...change, version: seat.version + 1 })
      .where(eq(seats.id, seat.id))
      .returning();
    if (change.erasedBefore) {
      const erased = lt(positions.recordedAt, change.erasedBefore);
      await tx.db.delete(positions).where(and(eq(positions.seatId, seat.id), erased));
    }
    publishSeatChanges(tx, toSeatChanges(changed));
  });
}

function erase({ newest, erasedBefore }: SeatRow, before: number): Partial<SeatRow> {
  return {
    erasedBefore: new Date(Math.max(before, erasedBefore?.getTime() ?? 0)),
    newest: newest && newest.recordedAt < before ? { ...newest, sharing: false } : newest,
  };
}

/** Erases the trail up to a fix that said `sharing: false`. */
export const eraseTrail = (ctx: Context, gameId: GameId, userId: UserId, until: number) =>
  changeSeat(ctx, gameId, userId, (seat) => erase(seat, until + 1));

/** Keeps one paused position. It answers anyone alike, so it tells a stranger nothing. */
export async function turnSharingOff(
  ctx: Context,
  { userId, sessionId }: Caller,
  { gameId, clientId, at }: { gameId: GameId; clientId: string; at?: string },
) {
  const offAt = Math.min(ctx.clock.now(), at ? Date.parse(at) : Infinity);
  // Without a seat, there would be nowhere to note that fixes still on their way are unwanted.
  if (await readPlayer(ctx, gameId, userId)) {
    const { id } = await takeSeat(ctx, gameId, userId);
    if (await isSharedByAnother(ctx, id, sessionId)) return;
  }
  await changeSeat(ctx, gameId, userId, (seat) => {
    if (seat.pausedBy === clientId) return undefined;
    const before = Math.max(offAt, (seat.newest?.recordedAt ?? 0) + 1);
    return { ...erase(seat, before), pausedBy: clientId };
  });
}
