import { expect, test } from "bun:test";
import {
  accepted,
  connectPlayer,
  describeWithPostgres,
  eventually,
  makeLiveGame,
  makeUser,
  planGame,
  startPhone,
  startTestServer,
} from "@rtgo/testing";
import { QueryObserver } from "@tanstack/react-query";

describeWithPostgres("after the database is restored from a backup", (postgres) => {
  test.each([
    { app: "an open app", written: 4 },
    { app: "an open app", written: 7 },
    { app: "a closed app", written: 4 },
  ])("$app shows what the server has, with $written new messages", async ({ app, written }) => {
    await using parts = new AsyncDisposableStack();
    const DATABASE_URL = await postgres.createDatabase();
    const server = await startTestServer({ env: { DATABASE_URL } });
    parts.defer(server.stop);
    const [ana, bo] = await Promise.all([makeUser(server, "Ana"), makeUser(server, "Bo")]);
    const { id: gameId } = await makeLiveGame(ana, [bo]);
    const planned = await planGame(ana, { invited: [bo] });
    const phone = await startPhone(server, bo);
    parts.defer(phone.kill);
    await phone.online();
    await phone.account.live.join(gameId);

    const texts = (label: string, count: number) =>
      Array.from({ length: count }, (_, index) => `${label} ${index}`);
    async function say(all: string[]) {
      const writer = await connectPlayer(server, ana, gameId);
      for (const text of all) accepted(await writer.say(text));
      return writer;
    }
    const shown = () =>
      (phone.account.chat.history(gameId).store.getState().threads.public ?? [])
        .map(({ text }) => text)
        .reverse();
    async function openScreens() {
      const { queries, queryClient } = phone.account;
      const game = new QueryObserver(
        queryClient,
        queries.one("getGame", { params: { id: planned.id } }),
      );
      const notices = new QueryObserver(queryClient, queries.one("listNotices", {}));
      for (const observer of [game, notices]) parts.defer(observer.subscribe(() => {}));
      await eventually(() => expect(game.getCurrentResult().data).toBeDefined());
      return {
        game: () => game.getCurrentResult().data!,
        notices: () => notices.getCurrentResult().data?.items,
      };
    }
    let screens = await openScreens();
    const invitation = () => phone.account.invitations.shown(screens.game().invitation!);
    const markers = () => phone.account.live.markers.getState().map(({ name }) => name);

    const writer = await say(texts("kept", 2));
    const { marker } = accepted(await writer.mark("Flag"));
    const backup = await postgres.backUp(DATABASE_URL);

    await say(texts("lost", 5));
    accepted(await writer.sendEvent("marker:remove", { markerId: marker.id }));
    await planGame(ana, { invited: [bo] });
    await phone.account.invitations.answer(
      { ...screens.game(), invitation: invitation() },
      "accepted",
    );
    await eventually(() => {
      expect([shown().length, markers()]).toEqual([7, []]);
      expect(invitation()).toMatchObject({ state: "accepted", waiting: false });
    });
    await phone.account.chat.history(gameId).catchUp();
    phone.account.chat.markRead(gameId, "public");

    if (app === "a closed app") await phone.kill();
    else phone.device.network.set(false);
    await server.restart(backup.restore);
    await say(texts("new", written));
    await planGame(ana, { invited: [bo] });
    if (app === "a closed app") {
      await phone.launch();
      screens = await openScreens();
    } else phone.device.network.set(true);

    const { items: notices } = await bo.call("listNotices");
    await eventually(() => {
      expect(shown()).toEqual([...texts("kept", 2), ...texts("new", written)]);
      expect(phone.account.chat.unread(gameId)).toEqual({ public: written });
      expect(markers()).toEqual(["Flag"]);
      expect(invitation().state).toBe("invited");
      expect(screens.notices()?.map(({ id }) => id)).toEqual(notices.map(({ id }) => id));
    });

    await phone.account.invitations.answer(
      { ...screens.game(), invitation: invitation() },
      "declined",
    );
    await eventually(() =>
      expect(invitation()).toMatchObject({ state: "declined", waiting: false }),
    );
    expect(phone.errors).toEqual([]);
  });
});
