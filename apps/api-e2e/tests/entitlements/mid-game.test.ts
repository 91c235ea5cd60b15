import { expect, test } from "bun:test";
import { applyStoreUpdate } from "@rtgo/api";
import { DAY, HOUR, MINUTE, type StorePurchase } from "@rtgo/shared";
import {
  createTestClock,
  describeWithPostgres,
  entitle,
  eventually,
  makeUser,
  planGame,
  serverForTests,
  setStatus,
  startTestServer,
} from "@rtgo/testing";
import { playScene, type Scene, sent } from "./scene";
import { createStandInStore } from "./stand-in-store";

const clock = createTestClock();
const { verifier, sell } = createStandInStore(clock);
const server = serverForTests({ clock, verifier });

/** The player's only access is a purchase with a minute left. */
async function nearExpiry(fields: Partial<StorePurchase> = {}) {
  const scene = await playScene(server);
  const purchase = sell({ expiresAt: clock.now() + MINUTE, ...fields });
  await purchase.redeem(scene.player);
  const toggled = { ...purchase.current(), id: `toggle:${scene.player.id}` };
  await applyStoreUpdate(server.ctx, { ...toggled, state: "expired" });
  return { scene, purchase };
}

async function expectTrafficBothWays(scene: Scene) {
  const text = crypto.randomUUID();
  await sent(scene.socket, "position", scene.fix());
  await sent(scene.teammateSocket, "chat:send", scene.text(text));
  await scene.socket.waitFor("chat", (message) => message.text === text);
  expect(scene.socket.received("entitlement:stopped")).toEqual([]);
}

const seenByTeam = async ({ teammate, gameId, player }: Scene) =>
  (await teammate.call("getLiveSnapshot", { params: { id: gameId } })).positions.find(
    ({ userId }) => userId === player.id,
  );

test("at expiry every device of the player is stopped unasked, and the team sees only a pause", async () => {
  const { scene } = await nearExpiry({ state: "cancelled" });
  const { socket, player, teammateSocket, gameId } = scene;
  const tablet = await player.connect();
  await sent(tablet, "game:join", { gameId });
  await server.advance(MINUTE);

  for (const each of [socket, tablet]) {
    expect(await each.waitFor("entitlement:stopped")).toEqual({ gameId });
  }
  await eventually(async () => expect((await seenByTeam(scene))?.sharing).toBe(false));
  expect(teammateSocket.received("entitlement:stopped")).toEqual([]);
  expect(teammateSocket.received("player:left")).toEqual([]);
});

test("a refund stops the player at once, and resubscribing lets them back in", async () => {
  const { scene, purchase } = await nearExpiry({ expiresAt: clock.now() + DAY });
  await applyStoreUpdate(server.ctx, purchase.change({ state: "refunded" }));
  await scene.socket.waitFor("entitlement:stopped");
  await eventually(async () => expect((await seenByTeam(scene))?.sharing).toBe(false));

  await sell().redeem(scene.player);
  await server.advance(MINUTE);
  await sent(scene.socket, "game:join", { gameId: scene.gameId });
  await sent(scene.socket, "position", scene.fix());
  expect((await seenByTeam(scene))?.sharing).toBe(true);
});

test("a renewal that lands at the expiry time interrupts nothing", async () => {
  const { scene, purchase } = await nearExpiry();
  purchase.change({ expiresAt: clock.now() + 90 * DAY });
  await server.advance(MINUTE);
  await expectTrafficBothWays(scene);
});

test("with the store down, a renewing player plays on for an hour, and no longer", async () => {
  const { scene, purchase } = await nearExpiry();
  purchase.setMood("down");
  await server.advance(MINUTE);
  await expectTrafficBothWays(scene);

  // Sockets end with their token, so the hour is played on new ones.
  await server.advance(HOUR - 2 * MINUTE);
  const socket = await scene.player.connect();
  await sent(socket, "game:join", { gameId: scene.gameId });
  await server.advance(2 * MINUTE);
  await socket.waitFor("entitlement:stopped");
});

test("an organizer's lapse leaves the game running, and they can still end it", async () => {
  const scene = await playScene(server);
  await setStatus(scene.teammate, "expired");
  await scene.teammateSocket.waitFor("entitlement:stopped");
  await sent(scene.socket, "chat:send", scene.text("Still here"));
  const ended = await scene.teammate.call("endGame", { params: { id: scene.gameId } });
  expect(ended.state).toBe("ended");
});

test("nobody is asked to pay for a game that they couldn't enter anyway", async () => {
  const [organizer, guest, invited, stranger] = await Promise.all(
    ["Organizer", "Guest", "Invited", "Stranger"].map((name) => makeUser(server, name)),
  );
  const { id } = await planGame(organizer!, { accepted: [guest!], invited: [invited!] });
  const codes = () =>
    Promise.all(
      [guest!, invited!, stranger!].map(
        async (user) => (await user.refusal("getLiveSnapshot", { params: { id } })).code,
      ),
    );
  expect(await codes()).toEqual(["game_not_live", "forbidden", "not_found"]);
  await entitle(organizer!);
  await organizer!.call("startGame", { params: { id } });
  expect(await codes()).toEqual(["entitlement_required", "forbidden", "not_found"]);
  await organizer!.call("endGame", { params: { id } });
  expect(await codes()).toEqual(["game_over", "forbidden", "not_found"]);
});

describeWithPostgres("two servers", (postgres) => {
  test("the operator's revocation on one stops the player on the other", async () => {
    const env = { DATABASE_URL: await postgres.createDatabase() };
    const [first, second] = [await startTestServer({ env }), await startTestServer({ env })];
    try {
      const { player, socket } = await playScene(first);
      await setStatus(player, "granted");
      const response = await fetch(`${second.url}/operator/grants/${player.username}`, {
        method: "DELETE",
        headers: { authorization: `Bearer ${await second.ctx.tokens.signOperator()}` },
      });
      expect(await response.json()).toMatchObject({ active: false });
      await socket.waitFor("entitlement:stopped");
    } finally {
      await Promise.all([first.stop(), second.stop()]);
    }
  });
});
