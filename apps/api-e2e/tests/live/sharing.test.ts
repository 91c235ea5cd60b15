import { expect, test } from "bun:test";
import { MINUTE, SECOND, toIso } from "@rtgo/shared";
import {
  accepted,
  befriend,
  describeOnBothDatabases,
  fixAt,
  invitationOf,
  makeTeam,
  makeUser,
  entitle,
  setStatus,
} from "@rtgo/testing";
import { storedFixes } from "./stored";

describeOnBothDatabases("sharing", (server) => {
  test("sharing off erases the trail, keeps one paused position and drops late fixes", async () => {
    const { ana, bo } = await makeTeam(server);
    await bo.move();
    await bo.move({ lat: 45.765 });
    const late = fixAt(server.clock.now(), { lat: 45.766 });
    server.clock.advance(SECOND);
    accepted(await bo.sendEvent("sharing:off"));
    await ana.sees({ lat: 45.765, sharing: false });

    accepted(await bo.move(late));
    expect(await storedFixes(server, bo)).toEqual([]);
    expect((await ana.snapshot()).positions).toMatchObject([{ lat: 45.765, sharing: false }]);
  });

  test("a new fix resumes sharing, and a repeated sharing off does not stop it again", async () => {
    const { ana, bo } = await makeTeam(server);
    await bo.move();
    await bo.sendEvent("sharing:off", { clientId: "off" });
    await bo.move({ lat: 45.765 });
    await bo.sendEvent("sharing:off", { clientId: "off" });
    expect((await ana.snapshot()).positions).toMatchObject([{ lat: 45.765, sharing: true }]);
    expect(await storedFixes(server, bo)).toHaveLength(1);
  });

  test("sharing off before any fix arrived drops those on their way", async () => {
    const { ana, bo } = await makeTeam(server);
    await bo.sendEvent("sharing:off");
    await bo.move(fixAt(server.clock.now() - MINUTE));
    expect((await ana.snapshot()).positions).toEqual([]);
  });

  test("a queued sharing off spares the fixes taken after sharing was turned on again", async () => {
    const { ana, bo } = await makeTeam(server);
    const at = server.clock.now() - MINUTE;
    await bo.sendEvent("sharing:off", { at: toIso(at) });
    await bo.move(fixAt(at - SECOND));
    await bo.move(fixAt(at + SECOND, { clientId: "after" }));
    expect(await storedFixes(server, bo)).toEqual(["after"]);
    expect((await ana.snapshot()).positions).toMatchObject([{ sharing: true }]);
  });

  test("a fix that says sharing is off pauses the player too", async () => {
    const { ana, bo } = await makeTeam(server);
    await bo.move();
    await bo.move({ lat: 45.765, sharing: false });
    await ana.sees({ lat: 45.765, sharing: false });
    expect(await storedFixes(server, bo)).toEqual([]);
  });

  test("a status goes only to entitled friends in the same live game", async () => {
    const { ana, bo, cy, gameId } = await makeTeam(server);
    const outsider = await makeUser(server);
    await Promise.all([entitle(outsider), befriend(bo, outsider)]);
    await Promise.all([ana.move(), bo.move(), cy.move()]);
    const seenBy = async (user: typeof outsider) =>
      (await user.call("listFriendStatuses")).items.map(({ userId }) => userId).sort();

    expect(await seenBy(ana)).toEqual([bo.id, cy.id].sort());
    expect(await seenBy(bo)).toEqual([ana.id]);
    expect(await seenBy(outsider)).toEqual([]);
    const first = await ana.call("listFriendStatuses", { query: { limit: 1 } });
    const second = await ana.call("listFriendStatuses", { query: { cursor: first.nextCursor } });
    expect([...first.items, ...second.items]).toHaveLength(2);

    await ana.call("removeInvitee", { params: { id: (await invitationOf(cy, gameId)).id } });
    expect([await seenBy(ana), await seenBy(cy)]).toEqual([[bo.id], []]);
    await setStatus(bo, "expired");
    expect(await bo.refusal("listFriendStatuses")).toMatchObject({ status: 402 });
    await ana.call("endGame", { params: { id: gameId } });
    expect(await seenBy(ana)).toEqual([]);
  });
});
