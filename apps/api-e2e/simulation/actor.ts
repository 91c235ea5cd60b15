import { createSimulatedDevice, isRefusal } from "@rtgo/client";
import type { GameId } from "@rtgo/shared";
import { startFaultyLink, startPhone, type TestServer, type TestUser } from "@rtgo/testing";
import { QueryObserver } from "@tanstack/react-query";

export type Actor = Awaited<ReturnType<typeof startActor>>;

const TIMEOUT_MS = 1000;

/** One phone, with a link and a clock of its own, and each game's screen open. */
export async function startActor(
  server: TestServer,
  user: TestUser,
  name: string,
  games: GameId[],
) {
  const link = startFaultyLink(server);
  const device = createSimulatedDevice();
  const clock = { ...server.clock, wrongByMs: 0, now: () => server.clock.now() + clock.wrongByMs };
  // Signing in is slow on purpose, so it is not held to the short timeout.
  const first = await startPhone(link, user, { device, clock });
  await first.kill();
  const phone = await startPhone(link, null, { device, clock, timeoutMs: TIMEOUT_MS });

  const gameQuery = (id: GameId) => phone.account.queries.one("getGame", { params: { id } });
  let closeScreens: (() => void)[] = [];
  function openScreens() {
    const { queryClient } = phone.account;
    closeScreens = games.map((id) =>
      new QueryObserver(queryClient, gameQuery(id)).subscribe(() => {}),
    );
  }
  openScreens();

  const actor = {
    name,
    user,
    link,
    clock,
    phone,
    device,
    running: true,
    /** What the game's screen shows: nothing, once the server has said that there is no such game. */
    game(id: GameId) {
      const query = phone.account.queryClient.getQueryState(gameQuery(id).queryKey);
      return isRefusal(query?.error, "not_found") ? undefined : query?.data;
    },

    /** Whatever the app writes as it goes down is lost. */
    async kill() {
      if (!actor.running) return;
      actor.running = false;
      const stores = [device.storage, device.secrets];
      const frozen = stores.map(({ entries }) => new Map(entries));
      for (const close of closeScreens) close();
      await phone.kill();
      stores.forEach((store, index) => (store.entries = frozen[index]!));
    },
    async launch() {
      if (actor.running) return;
      await phone.launch();
      actor.running = true;
      openScreens();
    },
  };
  return actor;
}
