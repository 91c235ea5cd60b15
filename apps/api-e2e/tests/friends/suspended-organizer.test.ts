import { expect, test } from "bun:test";
import { serverForTests, visitorOf } from "@rtgo/testing";
import { suspendUser, unsuspendUser } from "../../../api/src/features/safety/suspension";
import { invitedGame } from "../invitations/support";
import { holding, linkedGame, putLink } from "../links/support";
import { subjectsOf } from "../mail/support";

const server = serverForTests();

test("a suspended organizer's link shows nothing and lets nobody in, until they are back", async () => {
  const { ana, bo, game, link } = await linkedGame(server);
  await putLink(ana, game.id, { autoApprove: true });
  await suspendUser(server.ctx, ana.id, null);
  for (const name of ["getLinkPage", "getLinkPreview"]) {
    expect((await visitorOf(server).send(name, { params: link })).status).toBe(404);
  }
  expect(await bo.refusal("acceptLink", holding(link))).toMatchObject({ reason: "dead_link" });

  await unsuspendUser(server.ctx, ana.id);
  expect(await bo.call("acceptLink", holding(link))).toMatchObject({ state: "accepted" });
});

test("of a suspended organizer's games, only a cancellation is still mailed", async () => {
  const [planned, cancelled] = [await invitedGame(server), await invitedGame(server)];
  const body = { text: "Threats", clientId: "1" };
  await planned.ana.call("sendOrganizerMessage", { ...planned.onGame, body });
  await cancelled.ana.call("deleteGame", cancelled.onGame);
  for (const { ana } of [planned, cancelled]) await suspendUser(server.ctx, ana.id, null);
  expect(await subjectsOf(server, planned.bo)).toEqual([]);
  expect(await subjectsOf(server, cancelled.bo)).toEqual(["Cancelled: Sunday skirmish"]);
});
