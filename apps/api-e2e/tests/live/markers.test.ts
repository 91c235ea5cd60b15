import { expect, test } from "bun:test";
import { accepted, describeOnBothDatabases, makeTeam } from "@rtgo/testing";
import { sql } from "drizzle-orm";
import { rowsOf } from "./stored";

describeOnBothDatabases("markers", (server) => {
  test("a marker sent twice at once is placed once, with its name as typed", async () => {
    const { ana, bo, gameId } = await makeTeam(server);
    const name = "<b>نقطة</b> 🚩";
    const payload = { gameId, clientId: "m", name, category: "rally", lat: 45.7, lng: 4.8 };
    const [ack] = await Promise.all([
      bo.mark(name, { clientId: "m" }),
      bo.call("deliverEvent", { body: { event: "marker:add", payload } }),
    ]);
    const { marker } = accepted(ack);
    expect(marker).toMatchObject({ name, creatorId: bo.id, deletedAt: null });
    await ana.settle();
    expect(ana.received("marker")).toEqual([marker]);
    expect((await ana.snapshot()).markers).toEqual([marker]);
  });

  test("only its creator or the organizer removes a marker, and a resend does not revive it", async () => {
    const { ana, bo, cy } = await makeTeam(server);
    const first = accepted(await bo.mark("A", { clientId: "a" })).marker.id;
    const second = accepted(await bo.mark("B")).marker.id;
    const refused = await cy.sendEvent("marker:remove", { markerId: first });
    expect(refused).toMatchObject({ error: { code: "forbidden" } });

    accepted(await bo.sendEvent("marker:remove", { markerId: first }));
    accepted(await bo.sendEvent("marker:remove", { markerId: first }));
    accepted(await ana.sendEvent("marker:remove", { markerId: second }));
    await bo.mark("A", { clientId: "a" });
    await cy.settle();
    expect(cy.received("marker").filter(({ deletedAt }) => deletedAt)).toHaveLength(2);
    expect((await cy.snapshot()).markers).toEqual([]);
  });

  test("whoever may remove a marker restores it, once, and it stays its creator's", async () => {
    const { ana, bo, cy } = await makeTeam(server);
    const restores = accepted(await bo.mark("Bridge")).marker.id;
    await ana.sendEvent("marker:remove", { markerId: restores });
    expect(await cy.mark("Bridge", { restores })).toMatchObject({ error: { code: "forbidden" } });
    for (const name of ["Forged", "Again"]) await ana.mark(name, { restores, clientId: "undo" });
    expect((await cy.snapshot()).markers).toMatchObject([{ name: "Bridge", creatorId: bo.id }]);
  });

  test("an organizer can't remove another game's marker", async () => {
    const [here, there] = await Promise.all([makeTeam(server), makeTeam(server)]);
    const markerId = accepted(await there.bo.mark("A")).marker.id;
    const ack = await here.ana.sendEvent("marker:remove", { markerId });
    expect(ack).toMatchObject({ error: { code: "not_found" } });
  });

  test("the 2,001st marker is refused until one is removed", async () => {
    const { ana, bo, cy, gameId } = await makeTeam(server);
    const markerId = accepted(await ana.mark("First")).marker.id;
    await rowsOf(
      server,
      sql`insert into markers (game_id, creator_id, name, category, lat, lng, created_at, client_id)
        select ${gameId}, ${ana.id}, 'M', 'rally', 1, 1, now(), n from generate_series(2, 1999) n`,
    );
    await rowsOf(server, sql`update live_counters set markers = 1999 where game_id = ${gameId}`);

    const acks = await Promise.all([bo.mark("Last"), cy.mark("Last")]);
    expect(acks.filter(({ ok }) => !ok)).toMatchObject([{ error: { code: "limit_reached" } }]);
    await ana.sendEvent("marker:remove", { markerId });
    accepted(await bo.mark("Again"));
  });
});
