import { DAY, type GameId, toIso, toTestProof } from "@rtgo/shared";
import {
  createRest,
  invitationOf,
  makeUser,
  planGame,
  request,
  samplePicture,
  sampleSiteFile,
} from "@rtgo/testing";
import type { Rest, TestUser } from "@rtgo/testing";
import { tokensFor } from "../mail/support";
import { holding } from "../links/support";
import { PLACE, type Scene, sent } from "./scene";

async function profileAndFriends({ call }: Rest, player: TestUser, stranger: TestUser) {
  const { key } = await call("uploadMedia", { file: samplePicture() });
  await call("updateMe", { body: { avatarUrl: `/media/${key}` } });
  if (!(await player.send("getMedia", { params: { key } })).ok) throw new Error("No avatar");
  await call("getMe");
  await call("getMap");
  await call("getMapTile", { params: { z: 0, x: 0, y: 0 } });
  await call("getTownTile", { params: { z: 10, x: 80, y: 512 } });
  await call("searchPlaces", { query: { q: "Lyon" } });
  await call("searchUsers", { query: { mode: "username", prefix: "team" } });

  const other = { body: { userId: stranger.id } };
  const requested = async () => ({
    params: { id: (await stranger.call("requestFriend", { body: { userId: player.id } })).id },
  });
  await call("removeFriend", { params: { id: (await call("requestFriend", other)).id } });
  const friendship = await requested();
  await call("acceptFriend", friendship);
  await call("acceptFriends", { body: { ids: [friendship.params.id] } });
  await call("listFriends");
  await call("removeFriend", friendship);
  await call("declineFriend", await requested());
  await call("reportUser", { body: { ...other.body, reason: "spam" } });
  await call("blockUser", other);
  await call("listBlocked");
  await call("unblockUser", { params: other.body });
}

async function planning({ call, send }: Rest, { server, teammate }: Scene) {
  const centre = { centerLat: PLACE.lat, centerLng: PLACE.lng };
  const field = await call("createBattlefield", {
    body: { name: "Quarry", ...centre, features: [] },
  });
  const onField = { params: { id: field.id } };
  await call("updateBattlefield", { ...onField, body: { name: "Old quarry" } });
  await call("getBattlefield", onField);
  await call("listBattlefields");
  await call("importSiteFile", { file: sampleSiteFile() });

  const startAt = toIso(server.clock.now() + 3 * DAY);
  const { id } = await call("createGame", {
    body: { title: "Night game", activityType: "airsoft", startAt, battlefieldId: field.id },
  });
  const onGame = { params: { id } };
  await call("updateGame", { ...onGame, body: { notes: "Bring a torch" } });
  await call("invite", { body: { gameId: id, inviteeIds: [teammate.id] } });
  await call("remindInvitees", onGame);
  await call("sendOrganizerMessage", { ...onGame, body: { text: "Rain", clientId: "rain" } });
  await call("getGameBattlefield", onGame);
  await call("getLastPlayers", onGame);
  if (!(await send("getGameCalendar", onGame)).ok) throw new Error("No calendar file");
  await call("listGames");
  await call("removeInvitee", { params: { id: (await invitationOf(teammate, id)).id } });
  await call("deleteGame", onGame);
  await call("deleteBattlefield", onField);
}

async function answering({ call }: Rest, { player, teammate }: Scene) {
  const game = await planGame(teammate, { invited: [player] });
  const { id, version } = await invitationOf(player, game.id);
  await call("listInvitations");
  await call("markInvitationsSeen", { body: { ids: [id] } });
  await call("getInvitation", { params: { id } });
  const body = { answer: "accepted", version, clientId: "first" } as const;
  await call("answerInvitation", { params: { id }, body });
  await call("undoAnswer", { params: { id }, body: { answerClientId: "first" } });
  const { items } = await call("listNotices");
  await call("markNoticesShown", { body: { ids: items.map((notice) => notice.id) } });
  await call("markNoticesRead", { body: {} });
}

/** Sharing a link, and asking by one. */
async function linking({ call }: Rest, { player, teammate }: Scene) {
  const own = { params: { id: (await planGame(player)).id } };
  const link = await call("putGameLink", { ...own, body: {} });
  const asked = await teammate.call("acceptLink", holding(link));
  await call("approveRequests", { ...own, body: { invitationIds: [asked.id] } });
  await call("getGameLink", own);
  await call("deleteGameLink", own);

  const theirs = { params: { id: (await planGame(teammate)).id } };
  const { token } = await teammate.call("putGameLink", { ...theirs, body: {} });
  await call("acceptLink", { params: { token }, body: { clientId: "asked" } });
  await call("getLinkedGame", { params: { token } });
  await call("getLinkRequest", theirs);
  await call("listLinkRequests");
}

/** A mail's links work for every status, and neither is a way into the live game. */
async function followingMail({ send }: Rest, { server, player, gameId }: Scene) {
  const { answer, unsubscribe } = tokensFor(server, await invitationOf(player, gameId));
  const replies = [
    await send("getAnswerPage", { params: { token: answer } }),
    await send("answerFromMail", { params: { token: answer }, form: { answer: "accepted" } }),
    await send("unsubscribe", { params: { token: unsubscribe } }),
  ];
  if (!replies.every(({ ok }) => ok)) throw new Error("A mail's link was refused");
  for (const token of [answer, unsubscribe]) {
    const { status } = await request(
      server.url,
      "getLiveSnapshot",
      { params: { id: gameId } },
      token,
    );
    if (status !== 401) throw new Error("A mail's link signs its holder in");
  }
}

async function leaving({ call }: Rest, scene: Scene, ownLiveGameId: GameId) {
  const { player, socket, gameId } = scene;
  const { state } = await call("getGame", { params: { id: gameId } });
  if (state !== "live") throw new Error("The game is not seen to be live");
  await sent(socket, "sharing:off", scene.write());
  await sent(socket, "game:leave", { gameId });
  const ack = await call("deliverEvent", {
    body: { event: "sharing:off", payload: scene.write() },
  });
  if (!ack.ok) throw new Error("Sharing could not be turned off from the background");
  const { id, version } = await invitationOf(player, gameId);
  const body = { answer: "declined", version, clientId: "left" } as const;
  await call("answerInvitation", { params: { id }, body });
  await call("endGame", { params: { id: ownLiveGameId } });
}

export const FREE_EVENTS = ["sharing:off", "game:leave"];

/** Does everything that is free, down to deleting the account. Returns the calls that it made. */
export async function useFreePaths(scene: Scene, ownLiveGameId: GameId): Promise<Set<string>> {
  const { server, player } = scene;
  const called = new Set<string>();
  const noting = createRest((name, input) => (called.add(name), player.send(name, input)));

  await profileAndFriends(noting, player, await makeUser(server, "Stranger"));
  await planning(noting, scene);
  await answering(noting, scene);
  await linking(noting, scene);
  await followingMail(noting, scene);
  await leaving(noting, scene, ownLiveGameId);

  const lapsed = {
    id: player.id,
    plan: "p3m",
    state: "expired",
    expiresAt: 0,
    updatedAt: 0,
  } as const;
  await noting.call("submitProof", { body: { proof: toTestProof(lapsed) } });
  await noting.call("getEntitlement");
  await noting.call("setLocalEntitlement", { body: { active: false } });
  await noting.call("deleteMe", { body: { username: player.username } });
  return called;
}
