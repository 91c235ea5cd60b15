import { afterAll, beforeAll, expect, test } from "bun:test";
import { DAY, distanceM, HOUR, SECOND } from "@rtgo/shared";
import {
  answerGame,
  entitle,
  eventually,
  makeUser,
  planGame,
  serverForTests,
  startPhone,
} from "@rtgo/testing";
import { startDemo } from "./demo";
import { asStandIn, openPhone } from "./phone";

const server = serverForTests();
const errors = [];
const stage = () => ({
  url: server.url,
  clock: server.clock,
  onError: (error) => errors.push(error),
});
let demo;
let standIn;

beforeAll(async () => {
  demo = await startDemo(stage());
  standIn = await openPhone(stage(), asStandIn);
});

afterAll(async () => {
  await standIn.client.dispose();
  await demo.stop();
});

/** The stand-in user's games that are still to be played, as "title: state". */
async function comingUp(api = standIn.account.api) {
  const { items } = await api.listGames({ query: { view: "open" } });
  return items
    .filter(({ state, startAt }) => state === "live" || Date.parse(startAt) > server.clock.now())
    .map(({ title, state, invitation }) => {
      return `${title}: ${state}, ${invitation.needsReconfirm ? "to reconfirm" : invitation.state}`;
    })
    .sort();
}

const AS_SCRIPTED = [
  "Boat trip on the Saône: planned, waitlisted",
  "Capture the flag: live, invited",
  "Dawn fishing on the Rhône: planned, declined",
  "Paintball league, round 2: planned, accepted",
  "Ridge hike: planned, invited",
  "Search drill in the woods: planned, to reconfirm",
];

test("the stand-in user has friends, a battlefield, invitations in several states and no subscription", async () => {
  const { api } = standIn.account;
  expect(await comingUp()).toEqual(AS_SCRIPTED);
  expect((await api.listGames({ query: { view: "past" } })).items).toMatchObject([
    { state: "cancelled" },
  ]);
  expect((await api.listBattlefields()).items).toMatchObject([{ name: "Miribel woods" }]);
  expect(await api.getEntitlement()).toMatchObject({ active: false });
  const { items: friends } = await api.listFriends();
  expect(friends.map(({ state }) => state)).toEqual(["pending", ...Array(4).fill("accepted")]);
  for (const { person } of friends) expect(person.displayName).toEndWith("(simulated)");
});

test("a newcomer who adds Falcon is invited to the live game, and sees the team play", async () => {
  const newcomer = await makeUser(server, "Newcomer");
  const found = await newcomer.call("searchUsers", {
    query: { mode: "username", prefix: "sim_f" },
  });
  await newcomer.call("requestFriend", { body: { userId: found.items[0].id } });
  const { gameId } = await eventually(async () => {
    const { items } = await newcomer.call("listInvitations");
    expect(items).toHaveLength(1);
    return items[0];
  });
  await answerGame(newcomer, gameId, "accepted");
  await entitle(newcomer);

  const phone = await startPhone(server, newcomer);
  const { live, chat } = phone.account;
  await live.join(gameId);
  const positions = () => Object.values(live.positions.getState());
  await eventually(() => expect(positions()).toHaveLength(5));
  expect(positions().filter(({ batteryPct }) => batteryPct < 15)).toHaveLength(1);
  await eventually(() => expect(live.markers.getState()).not.toBeEmpty());

  const falconId = found.items[0].id;
  const before = live.positions.getState()[falconId];
  server.clock.advance(5 * SECOND);
  await eventually(() =>
    expect(distanceM(before, live.positions.getState()[falconId])).toBeGreaterThan(1),
  );

  await chat.send({ gameId, thread: falconId, kind: "text", text: "Anyone there?" });
  await eventually(() => expect(chat.unread(gameId)[falconId]).toBe(1));
  await phone.kill();
});

test("teammates accept a newcomer's invitation, and play when the game starts", async () => {
  const organizer = await makeUser(server, "Organizer");
  const { items } = await organizer.call("searchUsers", {
    query: { mode: "username", prefix: "sim_l" },
  });
  await organizer.call("requestFriend", { body: { userId: items[0].id } });
  const { id } = await planGame(organizer);
  await eventually(() =>
    organizer.call("invite", { body: { gameId: id, inviteeIds: [items[0].id] } }),
  );
  await entitle(organizer);
  await organizer.call("startGame", { params: { id } });

  const phone = await startPhone(server, organizer);
  const { live } = phone.account;
  await live.join(id);
  const oslo = { lat: 59.97, lng: 10.73 };
  await phone.moveTo(oslo);
  await eventually(() =>
    expect(distanceM(live.positions.getState()[items[0].id], oslo)).toBeLessThan(300),
  );
  await phone.kill();
});

test("a newcomer who asks by the demo's link is approved within a minute", async () => {
  const newcomer = await makeUser(server, "Newcomer");
  const params = { token: demo.linkUrl.split("/").at(-1) };
  const { id } = await newcomer.call("acceptLink", { params, body: { clientId: "first" } });
  await server.advance(60 * SECOND);
  await eventually(async () =>
    expect(await newcomer.call("getInvitation", { params: { id } })).toMatchObject({
      state: "accepted",
    }),
  );
});

test("the stand-in user has mail to show", async () => {
  await server.advance(10 * SECOND);
  const { items } = await standIn.account.api.listLocalMail({
    query: { to: "demo_player@facebook.invalid" },
  });
  expect(items.map(({ subject }) => subject)).toContain("Invitation: Ridge hike");
});

test("starting it again at once adds nothing", async () => {
  await demo.stop();
  demo = await startDemo(stage());
  expect(await comingUp()).toEqual(AS_SCRIPTED);
  expect(errors).toEqual([]);
});

test("left running past 24 hours, it starts the live game anew", async () => {
  await server.advance(25 * HOUR);
  await eventually(async () => expect(await comingUp()).toEqual(AS_SCRIPTED));
});

test("started again next week, it has the same invitations on new days", async () => {
  await demo.stop();
  await server.advance(7 * DAY);
  demo = await startDemo(stage());
  expect(await comingUp()).toEqual(AS_SCRIPTED);
});
