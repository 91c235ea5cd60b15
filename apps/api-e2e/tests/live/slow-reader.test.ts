import { expect, test } from "bun:test";
import { once } from "node:events";
import { type AddressInfo, connect, createServer, type Socket } from "node:net";
import { accepted, connectPlayer, eventually, makeTeam, serverForTests } from "@rtgo/testing";
import { sql } from "drizzle-orm";
import { rowsOf } from "./stored";

const server = serverForTests();

test("a phone that stops reading is dropped, and its team plays on", async () => {
  const { ana, bo, gameId } = await makeTeam(server);
  await rowsOf(
    server,
    sql`insert into markers (game_id, creator_id, name, category, lat, lng, created_at, client_id)
      select ${gameId}, ${ana.id}, 'M', 'rally', 1, 1, now(), n from generate_series(1, 2000) n`,
  );
  let downlink: Socket;
  const link = createServer((phone) => {
    downlink = connect(Number(new URL(server.url).port), "127.0.0.1");
    phone.on("error", () => {}).pipe(downlink);
    downlink.on("data", (bytes) => phone.write(bytes)).on("error", () => {});
    downlink.on("close", () => phone.end());
  });
  await once(link.listen(0, "127.0.0.1"), "listening");
  const url = `http://127.0.0.1:${(link.address() as AddressInfo).port}`;
  const slow = await connectPlayer({ url, clock: server.clock }, bo, gameId);

  downlink!.pause();
  let answers = 0;
  // Each answer is a snapshot of 500 kB. Ana's own joins set the pace.
  for (let i = 0; i < 40; i++) {
    slow.socket.emit("game:join", { gameId }, () => (answers += 1));
    await ana.join();
  }

  downlink!.resume();
  await eventually(() => expect(slow.socket.connected).toBe(false));
  expect(answers).toBeLessThan(40);
  accepted(await ana.move());
  await bo.sees({ lat: 45.76 });
  link.close();
});
