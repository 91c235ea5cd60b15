import { expect, test } from "bun:test";
import { DAY } from "@rtgo/shared";
import { createTestClock, describeWithPostgres, makeTeam, startTestServer } from "@rtgo/testing";

describeWithPostgres("jobs on two servers", (postgres) => {
  test("an overdue game is ended once", async () => {
    const options = {
      clock: createTestClock(),
      env: { DATABASE_URL: await postgres.createDatabase() },
    };
    const [east, west] = await Promise.all([startTestServer(options), startTestServer(options)]);
    const { ana, bo, gameId } = await makeTeam(east, west);
    const idle = await bo.connect(west);

    options.clock.advance(DAY);
    await Promise.all([east.runDueJobs(), west.runDueJobs()]);
    await idle.waitFor("game:state");
    expect(await ana.call("getGame", { params: { id: gameId } })).toMatchObject({ state: "ended" });
    await east.stop();
    await idle.emit("game:leave", { gameId });
    expect(idle.received("game:state")).toEqual([{ gameId, state: "ended" }]);
    await west.stop();
  });
});
