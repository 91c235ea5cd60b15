import { expect, test } from "bun:test";
import { MINUTE } from "@rtgo/shared";
import { eventually, serverForTests } from "@rtgo/testing";
import { QueryObserver } from "@tanstack/react-query";
import { fieldOn, north } from "./field";

const server = serverForTests();
const field = fieldOn(server);

const place = (phone, name) =>
  phone.account.live.addMarker({ name, category: "rally", ...north(0) });
const shows = (phone, names) =>
  eventually(() =>
    expect(phone.markers().map(({ name, waiting }) => [name, waiting])).toEqual(
      names.map((name) => [name, false]),
    ),
  );

test("a marker placed with no signal waits, survives a killed app, and keeps its key", async () => {
  const { ana, bo } = await field.game();
  bo.device.network.set(false);
  await place(bo, " Bridge ");
  await bo.launch();
  const [{ key, ...marker }] = bo.markers();
  expect(marker).toMatchObject({ name: "Bridge", waiting: true });
  bo.device.network.set(true);
  await Promise.all([shows(ana, ["Bridge"]), shows(bo, ["Bridge"])]);
  expect(bo.markers()[0].key).toBe(key);
});

test.each(["cut", "silence"])("an ack lost to %s gives one marker for everyone", async (fate) => {
  const { gameId, ana, bo } = await field.game({ timeoutMs: 2000 });
  const lost = bo.link.once(fate, { name: "marker:add", isAnswer: true });
  await place(bo, "Bridge");
  await lost;
  await eventually(() => expect(bo.account.outbox.size()).toBe(0));
  await Promise.all([shows(ana, ["Bridge"]), shows(bo, ["Bridge"])]);
  const { markers } = await ana.user.call("getLiveSnapshot", { params: { id: gameId } });
  expect(markers).toHaveLength(1);
});

test("a marker removed before it was sent never reaches the team", async () => {
  const { ana, bo } = await field.game();
  bo.device.network.set(false);
  await place(bo, "Mistake");
  await bo.account.live.removeMarker(bo.markers()[0].key);
  await place(bo, "Bridge");
  bo.device.network.set(true);
  await shows(ana, ["Bridge"]);
  expect(JSON.stringify(ana.link.log)).not.toContain("Mistake");
});

test("a marker removed while its ack is lost is removed for everyone", async () => {
  const { ana, bo } = await field.game();
  const lost = bo.link.once("cut", { name: "marker:add", isAnswer: true });
  await place(bo, "Mistake");
  await lost;
  bo.device.network.set(false);
  await shows(ana, ["Mistake"]);
  await bo.account.live.removeMarker(bo.markers()[0].key);
  expect(bo.markers()).toEqual([]);
  bo.device.network.set(true);
  await Promise.all([shows(ana, []), shows(bo, [])]);
});

test("a removal that is undone leaves one marker, still its creator's, also with no signal", async () => {
  const { ana, bo } = await field.game();
  await place(bo, "Bridge");
  await shows(ana, ["Bridge"]);
  ana.device.network.set(false);
  const undo = await ana.account.live.removeMarker(ana.markers()[0].key);
  await undo();
  expect(ana.markers()).toMatchObject([{ name: "Bridge", creatorId: bo.user.id, waiting: true }]);
  ana.device.network.set(true);
  await eventually(() => expect(ana.markers()).toMatchObject([{ waiting: false }]));
  await eventually(() => expect(bo.markers()).toEqual(ana.markers()));
});

test("a refused removal is undone with its reason, and the next change still goes", async () => {
  const { ana, bo } = await field.game();
  await place(ana, "Base");
  await shows(bo, ["Base"]);
  await bo.account.live.removeMarker(bo.markers()[0].key);
  await place(bo, "Bridge");
  await shows(bo, ["Base", "Bridge"]);
  expect(bo.account.live.undoneMarkers.getState()).toMatchObject([
    { action: "remove", name: "Base", error: { code: "forbidden" } },
  ]);
  expect(bo.state().phase).toBe("live");
});

test("marker changes made with no signal are undone with the reason once the game has ended", async () => {
  const { gameId, ana, bo } = await field.game();
  await place(bo, "Base");
  await shows(bo, ["Base"]);
  bo.device.network.set(false);
  await bo.account.live.removeMarker(bo.markers()[0].key);
  await place(bo, "Bridge");
  await ana.user.call("endGame", { params: { id: gameId } });
  bo.device.network.set(true);
  await eventually(() =>
    expect(bo.account.live.undoneMarkers.getState()).toMatchObject([
      { action: "remove", name: "Base", error: { code: "game_over" } },
      { action: "add", name: "Bridge", error: { code: "game_over" } },
    ]),
  );
});

test("a read whose answer is lost while the socket is up is asked again", async () => {
  const { gameId, bo } = await field.game();
  const params = { id: gameId };
  const lost = bo.link.once("cut", { name: `GET /games/${gameId}`, isAnswer: true });
  const screen = new QueryObserver(
    bo.account.queryClient,
    bo.account.queries.one("getGame", { params }),
  );
  const close = screen.subscribe(() => {});
  await lost;
  await eventually(() => expect(screen.getCurrentResult().data?.state).toBe("live"));
  close();
});

test("a marker with no name is refused before it is queued", async () => {
  const { bo } = await field.game();
  await expect(place(bo, "  ")).rejects.toMatchObject({ body: { field: "name" } });
});

test("a backgrounded phone gets no frames, keeps sending, and catches up on its return", async () => {
  const { ana, bo } = await field.game();
  const left = bo.link.once("pass", { name: "chat:follow", isAnswer: true });
  bo.device.foreground.set(false);
  await left;
  bo.link.log.length = 0;
  await Promise.all([ana.walkTo(60), bo.moveTo(north(5)), place(ana, "Base")]);
  await eventually(() => expect(ana.sees(bo.user)).toBeDefined());
  expect(bo.link.log.filter(({ name }) => name === "position")).toEqual([]);

  bo.device.foreground.set(true);
  await shows(bo, ["Base"]);
  expect(bo.sees(ana.user).lat).toBeCloseTo(north(60).lat, 4);
});

test("after a server restart and an expired token, phones rejoin unaided and miss nothing", async () => {
  const { ana, bo } = await field.game();
  await server.restart(async () => {
    server.clock.advance(16 * MINUTE);
    await Promise.all([place(bo, "Bridge"), bo.walkTo(90)]);
  });
  await shows(ana, ["Bridge"]);
  await eventually(() => expect(ana.sees(bo.user)?.lat).toBeCloseTo(north(90).lat, 4));
  await place(ana, "Base");
  await shows(bo, ["Bridge", "Base"]);
});
