import { afterEach, expect, test } from "bun:test";
import { HOUR, toIso } from "@rtgo/shared";
import { answerGame, eventually, planGame, serverForTests, startPhone } from "@rtgo/testing";
import { fullGame, invitedGame, makeUsers } from "./support";

const server = serverForTests();
let phone;
afterEach(async () => {
  await phone.kill();
  expect(phone.errors).toEqual([]);
});

/** A phone with the game on its screen. */
async function looking(user, id) {
  phone = await startPhone(server, user);
  await phone.online();
  const card = await user.call("getGame", { params: { id } });
  return {
    answer: (given) => phone.account.invitations.answer(card, given),
    undo: () => phone.account.invitations.undo(id),
    shown: () => phone.account.invitations.shown(card.invitation),
    async send() {
      phone.device.network.set(true);
      await eventually(async () =>
        expect(await phone.account.invitations.deliver(id)).toBe("settled"),
      );
    },
  };
}

test("a queued accept promises no place, and waits when the last has gone meanwhile", async () => {
  const [ana, bo, cy] = await makeUsers(server, "Ana", "Bo", "Cy");
  const { id } = await planGame(ana, { places: 1, invited: [bo, cy] });
  const { answer, shown, send } = await looking(bo, id);
  phone.device.network.set(false);
  await answer("accepted");
  await phone.launch();
  expect(shown()).toMatchObject({ state: "requested", waiting: true });
  await answerGame(cy, id, "accepted");
  await send();
  expect(shown()).toMatchObject({ state: "waitlisted", waitlistPosition: 1, waiting: false });
});

test("a queued accept that arrives after the deadline is a request", async () => {
  const { bo, game } = await invitedGame(server, { answerBy: toIso(server.clock.now() + HOUR) });
  const { answer, shown, send } = await looking(bo, game.id);
  phone.device.network.set(false);
  await answer("accepted");
  expect(shown().state).not.toBe("accepted");
  await server.advance(HOUR);
  await send();
  expect(shown()).toMatchObject({ state: "requested", waiting: false });
});

test("an undo keeps the place if the decline never left, and promises none if it did", async () => {
  const { bo, id } = await fullGame(server);
  const { answer, undo, shown, send } = await looking(bo, id);
  phone.device.network.set(false);
  await answer("declined");
  await undo();
  expect(shown()).toMatchObject({ state: "accepted", waiting: false });

  await answer("declined");
  await send();
  phone.device.network.set(false);
  await undo();
  expect(shown()).toMatchObject({ state: "requested", waiting: true });
  await send();
  expect(shown()).toMatchObject({ state: "waitlisted", waitlistPosition: 2 });
});
