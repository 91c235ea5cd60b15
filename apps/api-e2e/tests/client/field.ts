import { afterEach, expect } from "bun:test";
import { destination, SECOND } from "@rtgo/shared";
import {
  makeLiveGame,
  makeUser,
  startFaultyLink,
  startPhone,
  type TestPhone,
  type TestPhoneOptions,
  type TestServer,
  type TestUser,
} from "@rtgo/testing";

const BASE = { lat: 45.76, lng: 4.84 };
export const north = (metres: number) => destination(BASE, 0, metres);

/** Starts phones on links of their own, and checks after each test that none reported an error. */
export function fieldOn(server: TestServer) {
  const started: (TestPhone & { link: { stop(): void } })[] = [];

  afterEach(async () => {
    const phones = started.splice(0);
    await Promise.all(phones.map((phone) => phone.kill()));
    for (const { link } of phones) link.stop();
    expect(phones.flatMap(({ errors }) => errors)).toEqual([]);
  });

  async function phoneOf(user: TestUser, options?: TestPhoneOptions) {
    const link = startFaultyLink(server);
    const phone = Object.assign(await startPhone(link, user, options), {
      link,
      user,
      state: () => phone.account.live.store.getState(),
      sees: ({ id }: { id: TestUser["id"] }) => phone.account.live.positions.getState()[id],
      markers: () => phone.account.live.markers.getState(),
      /** Lets 5 s pass, and walks to that many metres north of the base. */
      walkTo(metres: number, fix = {}) {
        server.clock.advance(5 * SECOND);
        return phone.moveTo({ ...north(metres), speedMps: 1.4, ...fix });
      },
    });
    started.push(phone);
    await phone.online();
    return phone;
  }

  /** Ana organizes and Bo plays. Both have joined, unless `joined` is false. */
  async function game({
    joined = true,
    ...boOptions
  }: TestPhoneOptions & { joined?: boolean } = {}) {
    const users = await Promise.all([makeUser(server, "Ana"), makeUser(server, "Bo")]);
    const { id: gameId } = await makeLiveGame(users[0], [users[1]]);
    const [ana, bo] = await Promise.all([phoneOf(users[0]), phoneOf(users[1], boOptions)]);
    await ana.account.live.join(gameId);
    if (joined) await bo.account.live.join(gameId);
    return { gameId, ana, bo };
  }

  return { phoneOf, game };
}
