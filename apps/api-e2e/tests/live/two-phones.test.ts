import { expect, test } from "bun:test";
import { MINUTE, OTHER_PHONE, SECOND } from "@rtgo/shared";
import {
  accepted,
  connectPlayer,
  connectRawSocket,
  describeOnBothDatabases,
  makeTeam,
  visitorOf,
} from "@rtgo/testing";

const FIELD = { lat: 45.76 };
const HOME = { lat: 45.796 };
const refused = { error: { code: "invalid_input", reason: OTHER_PHONE } };

describeOnBothDatabases("one account on two phones, 4 km apart", (server) => {
  async function setUp() {
    const { ana, bo, gameId } = await makeTeam(server);
    const body = { email: bo.email, password: bo.password };
    const { accessToken } = await visitorOf(server).call("login", { body });
    const connect = () => connectRawSocket(server.url, accessToken);
    const spare = await connectPlayer(server, { ...bo, connect }, gameId);
    accepted(await bo.move(FIELD));
    server.clock.advance(SECOND);
    return { bo, spare, shown: async () => (await ana.snapshot()).positions };
  }

  test("the first keeps sharing, whatever the second sends", async () => {
    const { bo, spare, shown } = await setUp();
    expect([await spare.move(HOME), await spare.move(HOME)]).toMatchObject([refused, refused]);
    accepted(await spare.sendEvent("sharing:off"));
    expect(await shown()).toMatchObject([{ ...FIELD, sharing: true }]);
    accepted(await bo.move(FIELD));
  });

  test("the second takes over when asked to, and then the first is refused", async () => {
    const { bo, spare, shown } = await setUp();
    accepted(await spare.move({ ...HOME, takeOver: true }));
    expect(await bo.move(FIELD)).toMatchObject(refused);
    accepted(await spare.move(HOME));
    expect(await shown()).toMatchObject([HOME]);
  });

  test.each([
    ["stops", (first) => first.sendEvent("sharing:off")],
    ["is lost", () => server.clock.advance(5 * MINUTE)],
    ["signs out", (first) => first.call("logout", { body: first.tokens })],
  ])("the second may share once the first %s", async (_, end) => {
    const { bo, spare, shown } = await setUp();
    await end(bo);
    server.clock.advance(SECOND);
    accepted(await spare.move(HOME));
    expect(await shown()).toMatchObject([{ ...HOME, sharing: true }]);
  });
});
