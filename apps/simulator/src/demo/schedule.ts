import type { Account } from "@rtgo/client";
import { type Game, HOUR, type Invitation, meaningOf, toIso } from "@rtgo/shared";
import { answer } from "./answer";
import { MEETING_POINT, ownBattlefield } from "./battlefield";
import { GAMES, type ScriptedGame } from "./games";
import type { Stage } from "./stage";
import { asStandInUser, type Team } from "./stand-in";

function startOf({ starts }: ScriptedGame, now: number): number {
  if (!starts) return now;
  const day = new Date(now);
  day.setDate(day.getDate() + starts.inDays);
  return day.setHours(starts.hour, 0, 0, 0);
}

const timesOf = ({ meetsEarlyMs }: ScriptedGame, startAt: number) => ({
  startAt: toIso(startAt),
  meetAt: meetsEarlyMs ? toIso(startAt - meetsEarlyMs) : undefined,
});

async function currentGame(organizer: Account, scripted: ScriptedGame, now: number) {
  const view = scripted.afterwards === "cancelled" ? "past" : "open";
  const { items } = await organizer.api.listGames({ query: { view } });
  return items.find(
    ({ organizerId, title, state, startAt }) =>
      organizerId === organizer.userId &&
      title === scripted.title &&
      (scripted.starts ? Date.parse(startAt) > now : state === "live"),
  );
}

/** Invites each friend who has never been invited, so a newcomer needs only to add the organizer. */
async function inviteFriends({ api }: Account, { id }: Game) {
  const { participants } = await api.getGame({ params: { id } });
  const inviteeIds = (await api.listFriends({ query: { state: "accepted" } })).items
    .map(({ person }) => person.id)
    .filter((friendId) => !participants.some(({ person }) => person.id === friendId));
  if (inviteeIds.length === 0) return [];
  return (await api.invite({ body: { gameId: id, inviteeIds } })).items;
}

async function approveRequests({ api }: Account, { id }: Game) {
  const { participants } = await api.getGame({ params: { id } });
  const invitationIds = participants.flatMap(({ invitation }) =>
    invitation && meaningOf(invitation).awaitsApproval ? invitation.id : [],
  );
  if (invitationIds.length > 0)
    await api.approveRequests({ params: { id }, body: { invitationIds } });
}

async function takePlaces(team: Team, invitations: Invitation[]) {
  for (const teammate of Object.values(team)) {
    const theirs = invitations.find(({ inviteeId }) => inviteeId === teammate.userId);
    if (theirs) await answer(teammate, theirs, "accepted");
  }
}

async function hold(scripted: ScriptedGame, team: Team, user: Account, now: number) {
  const { title, activityType, notes, places } = scripted;
  const organizer = team[scripted.organizer];
  const startAt = startOf(scripted, now);
  const game = await organizer.api.createGame({
    body: {
      title,
      activityType,
      notes,
      places,
      ...timesOf(scripted, startAt),
      meetingPoint: scripted.meetsEarlyMs ? MEETING_POINT : undefined,
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
      battlefieldId: scripted.onBattlefield && (await ownBattlefield(organizer)),
    },
  });
  const params = { id: game.id };
  if (!scripted.starts) await organizer.api.startGame({ params });
  if (scripted.byLink) return;

  const invitations = await inviteFriends(organizer, game);
  if (places) await takePlaces(team, invitations);
  const own = invitations.find((each) => each.inviteeId === user.userId);
  if (own && scripted.answer) await answer(user, own, scripted.answer);
  if (scripted.afterwards === "cancelled") await organizer.api.deleteGame({ params });
  if (scripted.afterwards === "moved") {
    await organizer.api.updateGame({ params, body: timesOf(scripted, startAt + 2 * HOUR) });
  }
}

/** Holds each scripted game anew once its day has passed, so that the demo never goes out of date. */
export async function keepSchedule(stage: Stage, team: Team) {
  const now = stage.clock.now();
  const due: ScriptedGame[] = [];
  for (const scripted of GAMES) {
    const organizer = team[scripted.organizer];
    const game = await currentGame(organizer, scripted, now);
    if (!game) due.push(scripted);
    else if (game.state === "live") await inviteFriends(organizer, game);
    else if (scripted.byLink) await approveRequests(organizer, game);
  }
  if (due.length === 0) return;
  await asStandInUser(stage, team, async (user) => {
    for (const scripted of due) await hold(scripted, team, user, now);
  });
}

/** The address of the game that is joined by its link. */
export async function demoLink(stage: Stage, team: Team): Promise<string | undefined> {
  const scripted = GAMES.find(({ byLink }) => byLink);
  if (!scripted) return undefined;
  const organizer = team[scripted.organizer];
  const game = await currentGame(organizer, scripted, stage.clock.now());
  return game && (await organizer.api.putGameLink({ params: { id: game.id }, body: {} })).url;
}
