import { type GameId, meaningOf, type UserId } from "@rtgo/shared";
import { and, count, inArray, ne, or, sql } from "drizzle-orm";
import type { Context } from "../../../core/context";
import { invitationThat } from "../membership";
import { outdatedPlan } from "./present";
import { invitations } from "./schema";

interface Tally {
  waiting: number;
  asking: number;
  /** Apart from the viewer. */
  toReconfirm: number;
}

/** Counts, in one query, those of each game who have said yes and are not yet sure to come. */
export async function talliesOf(ctx: Context, viewerId: UserId, gameIds: GameId[]) {
  const { gameId, inviteeId, state, plans, answeredOnVersion } = invitations;
  const answeredEarlierPlan = sql`${answeredOnVersion} < (${plans}->-1->>'version')::int`;
  const mayReconfirm = and(
    invitationThat("holdsPlace"),
    ne(inviteeId, viewerId),
    answeredEarlierPlan,
  );
  const groups = await ctx.db
    .select({ gameId, state, plans, answeredOnVersion, size: count() })
    .from(invitations)
    .where(
      and(
        inArray(gameId, gameIds),
        or(invitationThat("awaitsPlace"), invitationThat("awaitsApproval"), mayReconfirm),
      ),
    )
    .groupBy(gameId, state, plans, answeredOnVersion);

  const byGame = Map.groupBy(groups, (group) => group.gameId);
  return (id: GameId): Tally => {
    const sum = (counts: (group: (typeof groups)[number]) => boolean) =>
      (byGame.get(id) ?? []).filter(counts).reduce((total, { size }) => total + size, 0);
    return {
      waiting: sum((group) => meaningOf(group).awaitsPlace),
      asking: sum((group) => meaningOf(group).awaitsApproval),
      toReconfirm: sum((group) => outdatedPlan(group) !== null),
    };
  };
}
