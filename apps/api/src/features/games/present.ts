import {
  type Game,
  type GameDetail,
  type GameId,
  meaningOf,
  type Participant,
  placesLeftOf,
  toWireState,
  type UserId,
} from "@rtgo/shared";
import { and, eq, inArray, lte, ne, sql } from "drizzle-orm";
import type { Context } from "../../core/context";
import { theRow } from "../../core/db/rows";
import { battlefields } from "../battlefields/schema";
import { blocks } from "../friends/schema";
import { personColumns, toPerson } from "../users/person";
import { users } from "../users/schema";
import { visibleGame, type VisibleGame } from "./access";
import { outdatedPlan, toInvitation } from "./invitations/present";
import { invitations } from "./invitations/schema";
import { talliesOf } from "./invitations/tallies";
import { invitationThat } from "./membership";
import { organizerMessagesOf } from "./organizer-messages";
import { gameBattlefields, games } from "./schema";

const FACES_ON_A_CARD = 3;

const selectHosts = (ctx: Context, gameIds: GameId[]) =>
  ctx.db
    .select({
      gameId: games.id,
      organizer: personColumns,
      current: {
        name: battlefields.name,
        centerLat: battlefields.centerLat,
        centerLng: battlefields.centerLng,
      },
      snapshot: {
        name: gameBattlefields.name,
        centerLat: gameBattlefields.centerLat,
        centerLng: gameBattlefields.centerLng,
      },
    })
    .from(games)
    .leftJoin(users, eq(users.id, games.organizerId))
    .leftJoin(battlefields, eq(battlefields.id, games.battlefieldId))
    .leftJoin(gameBattlefields, eq(gameBattlefields.gameId, games.id))
    .where(inArray(games.id, gameIds));

function selectOthersGoing(ctx: Context, userId: UserId, gameIds: GameId[]) {
  const { gameId, inviteeId, answeredAt } = invitations;
  const going = ctx.db
    .select({
      gameId,
      inviteeId,
      count: sql<number>`(count(*) over (partition by ${gameId}))::int`.as("count"),
      rank: sql`row_number() over (partition by ${gameId} order by ${answeredAt})`.as("rank"),
    })
    .from(invitations)
    .where(and(inArray(gameId, gameIds), invitationThat("holdsPlace"), ne(inviteeId, userId)))
    .as("going");
  return ctx.db
    .select({ gameId: going.gameId, count: going.count, person: personColumns })
    .from(going)
    .innerJoin(users, eq(users.id, going.inviteeId))
    .where(lte(going.rank, FACES_ON_A_CARD))
    .orderBy(going.rank);
}

/** Those who play, and those who may yet, such as from the waiting list. */
const selectBlockedPlayers = (ctx: Context, userId: UserId, gameIds: GameId[]) =>
  ctx.db
    .select({ gameId: invitations.gameId, person: personColumns })
    .from(blocks)
    .innerJoin(invitations, eq(invitations.inviteeId, blocks.blockedId))
    .innerJoin(users, eq(users.id, blocks.blockedId))
    .where(
      and(
        eq(blocks.blockerId, userId),
        inArray(invitations.gameId, gameIds),
        invitationThat("toldOfChanges"),
      ),
    );

const byGame = <Row extends { gameId: GameId }>(rows: Row[]) => {
  const groups = Map.groupBy(rows, ({ gameId }) => gameId);
  return (id: GameId) => groups.get(id) ?? [];
};

/** Four queries, however many games there are. */
export async function toGames(ctx: Context, userId: UserId, rows: VisibleGame[]): Promise<Game[]> {
  if (rows.length === 0) return [];
  const ids = rows.map(({ game }) => game.id);
  const hostOf = byGame(await selectHosts(ctx, ids));
  const goingTo = byGame(await selectOthersGoing(ctx, userId, ids));
  const blockedIn = byGame(await selectBlockedPlayers(ctx, userId, ids));
  const tallyOf = await talliesOf(ctx, userId, ids);

  return rows.map(({ game, invitation }) => {
    const { organizer, current, snapshot } = theRow(hostOf(game.id));
    const going = goingTo(game.id);
    const { waiting, asking, toReconfirm } = tallyOf(game.id);
    const ownPlace = invitation && meaningOf(invitation).holdsPlace ? 1 : 0;
    return {
      ...game,
      startAt: game.startAt.toISOString(),
      endAt: game.endAt?.toISOString() ?? null,
      meetAt: game.meetAt?.toISOString() ?? null,
      answerBy: game.answerBy?.toISOString() ?? null,
      placesLeft: placesLeftOf(game.places, (going[0]?.count ?? 0) + ownPlace),
      waitlistLength: waiting,
      requestCount: invitation ? 0 : asking,
      liveStartedAt: game.liveStartedAt?.toISOString() ?? null,
      liveEndedAt: game.liveEndedAt?.toISOString() ?? null,
      organizer: organizer && toPerson(organizer),
      battlefield: snapshot ?? current,
      invitation: invitation && toInvitation(invitation),
      othersGoing: {
        count: going[0]?.count ?? 0,
        first: going.map((row) => toPerson(row.person)),
        toReconfirm,
      },
      blockedPlayers: blockedIn(game.id).map((row) => toPerson(row.person)),
    };
  });
}

async function participantsOf(ctx: Context, id: GameId, forOrganizer: boolean) {
  const shown = invitationThat(forOrganizer ? "onRoster" : "holdsPlace");
  const requestOrder = sql`case when ${invitationThat("awaitsApproval")} then ${invitations.queueOrder} end`;
  const rows = await ctx.db
    .select({ invitation: invitations, person: personColumns })
    .from(invitations)
    .innerJoin(users, eq(users.id, invitations.inviteeId))
    .where(and(eq(invitations.gameId, id), shown))
    .orderBy(requestOrder, sql`lower(${users.displayName})`, users.id);
  return rows.map(({ invitation, person }): Participant => ({
    person: toPerson(person),
    state: toWireState(invitation.state).state,
    needsReconfirm: outdatedPlan(invitation) !== null,
    invitation: forOrganizer ? toInvitation(invitation) : null,
  }));
}

export async function getGame(ctx: Context, userId: UserId, id: GameId): Promise<GameDetail> {
  const visible = await visibleGame(ctx, userId, id);
  const organizes = visible.game.organizerId === userId;
  return {
    ...theRow(await toGames(ctx, userId, [visible])),
    participants: await participantsOf(ctx, id, organizes),
    organizerMessages: await organizerMessagesOf(ctx, id),
    remindedAt: organizes ? (visible.game.remindedAt?.toISOString() ?? null) : null,
  };
}
