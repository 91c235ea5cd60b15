// Writes what a phone has stored in the middle of a game with no signal. Run it once a release.
import { join } from "node:path";
import { SECOND } from "@rtgo/shared";
import {
  answerGame,
  eventually,
  makeLiveGame,
  makeUser,
  planGame,
  startPhone,
  startTestServer,
} from "@rtgo/testing";
import { version } from "../../../../package.json";
import { holding, putLink } from "../links/support";
import { FEATURE } from "../privacy/world";

const server = await startTestServer();
const [ana, bo] = [await makeUser(server, "Ana"), await makeUser(server, "Bo")];
const { id: gameId } = await makeLiveGame(bo, [ana], { title: "Capture the flag" });
const hike = await planGame(bo, { title: "Ridge hike", invited: [ana] });
const drill = await planGame(bo, { title: "Search drill", invited: [ana] });
const withdrawn = await planGame(bo, { title: "Night exercise", invited: [ana] });

const cy = await makeUser(server, "Cy");
const meetingPoint = { label: "Car park", lat: 45.7, lng: 4.8 };
const boat = await planGame(bo, {
  title: "Boat trip",
  places: 1,
  meetingPoint,
  accepted: [cy],
  invited: [ana],
});
await answerGame(ana, boat.id, "accepted");
const linkTo = async (title: string) => putLink(cy, (await planGame(cy, { title })).id);
await ana.call("acceptLink", holding(await linkTo("Open day")));
const { token } = await linkTo("Dawn fishing");

const [phone, teammate] = [await startPhone(server, ana), await startPhone(server, bo)];
const { live, chat, invitations, links, battlefields, notices } = phone.account;
const { outbox, queries, queryClient } = phone.account;
const at = (lat: number) => ({ lat, lng: 4.84, speedMps: 1.4 });
const until = (holds: () => unknown) =>
  eventually(() => {
    if (!holds()) throw new Error(`Never held: ${holds}`);
  });
async function answer(
  { id }: typeof hike,
  reply: "accepted" | "declined",
  meanwhile?: () => unknown,
) {
  const game = await queryClient.fetchQuery(queries.one("getGame", { params: { id } }));
  await meanwhile?.();
  await invitations.answer({ ...game, invitation: game.invitation! }, reply);
  await outbox.flush();
}

notices.announceWith(() => {});
for (const each of [phone, teammate]) {
  await each.online();
  await each.account.live.join(gameId);
}
await teammate.moveTo(at(45.77));
await teammate.account.live.addMarker({ name: "Base", category: "base", ...at(45.771) });
await teammate.account.chat.send({ kind: "text", gameId, thread: "public", text: "Go left" });
await until(
  () =>
    live.positions.getState()[bo.id] && live.markers.getState()[0] && chat.unread(gameId).public,
);
chat.markRead(gameId, "public");
chat.saveDraft(gameId, "public", "Half a thou");

// One write of each kind that the server takes, and one that it refuses.
await answer(drill, "declined");
await answer(withdrawn, "accepted", () => bo.call("deleteGame", { params: { id: withdrawn.id } }));
await live.removeMarker(live.markers.getState()[0].key);
await chat.send({ kind: "text", gameId, thread: ana.id, text: "To myself" });
await links.accept({ token: "turned-off", gameTitle: "Last Sunday" });
await outbox.flush();
await queryClient.fetchInfiniteQuery(queries.paged("listLinkRequests"));
await queryClient.fetchInfiniteQuery(queries.paged("listFriends"));
await queryClient.fetchInfiniteQuery(queries.paged("listGames", { query: { view: "open" } }));

await answer(hike, "accepted", () => phone.device.network.set(false));
await live.setSharing(false);
await live.setSharing(true);
for (const lat of [45.761, 45.762, 45.763]) {
  server.clock.advance(5 * SECOND);
  await phone.moveTo(at(lat));
}
await live.addMarker({ name: "Bridge", category: "rally", ...at(45.764) });
await chat.send({ kind: "text", gameId, thread: "public", text: "On my way" });
await chat.send({ kind: "voice", gameId, thread: bo.id, recording: "voice.m4a", durationS: 3 });
await links.accept({ token, gameTitle: "Dawn fishing" });
battlefields.edit("saved", undefined, () => ({ features: [FEATURE] }));
await battlefields.save("saved", { name: "Quarry", centerLat: 45.76, centerLng: 4.84 });
battlefields.edit("begun", undefined, () => ({
  unfinished: { ...FEATURE, kind: "path", name: "" },
}));
phone.device.foreground.set(false);
await Promise.all([phone.kill(), teammate.kill()]);

const sample = {
  takenAt: server.clock.now(),
  storage: Object.fromEntries(phone.device.storage.entries),
  secrets: Object.fromEntries(
    Array.from(phone.device.secrets.entries, ([key, text]) => [
      key,
      text.replace(/(Token":")[^"]+/g, "$1sample"),
    ]),
  ),
};
const file = join(import.meta.dir, "fixtures/phone", `${version}.json`);
await Bun.write(file, `${JSON.stringify(sample, null, 2)}\n`);
await server.stop();
console.log(`Wrote ${file}`);
