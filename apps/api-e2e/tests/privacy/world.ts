import { toIso } from "@rtgo/shared";
import {
  accepted,
  answerGame,
  befriend,
  connectPlayer,
  entitle,
  invitationOf,
  makeLiveGame,
  makeUser,
  planGame,
  samplePicture,
  sampleVoice,
} from "@rtgo/testing";
import { holding, putLink } from "../links/support";
import { tokensFor } from "../mail/support";

/**
 * How each caller stands to the organizer's games: `asked` by the link, `late` after the deadline,
 * and `waiting` for a place. All but `free` have a subscription.
 */
export const ROLES = [
  "stranger",
  "friend",
  "invited",
  "declined",
  "removed",
  "blocked",
  "asked",
  "late",
  "waiting",
  "free",
  "member",
  "organizer",
];

export const FEATURE = {
  id: "flag",
  kind: "point",
  name: "Flag",
  category: "objective",
  color: "#dc2626",
  coords: [[4.84, 45.76]],
};

/** Values that occur nowhere else, so that finding one in an answer or a table proves a leak. */
export const SECRETS = {
  livePosition: "44.987",
  homeArea: "43.21",
  declineReason: "my knee is bad",
  publicMessage: "meet at the barn",
  privateMessage: "between the two of us",
  markerName: "hidden cache",
  gameNotes: "gate code 4711",
  placeName: "Hangman's quarry",
};

async function castPeople(server) {
  const names = [...ROLES, "teammate", "suitor"];
  const people = Object.fromEntries(
    await Promise.all(names.map(async (name) => [name, await makeUser(server, name)])),
  );
  await Promise.all(names.filter((name) => name !== "free").map((name) => entitle(people[name])));
  return people;
}

async function planGames({
  organizer,
  invited,
  declined,
  removed,
  blocked,
  late,
  waiting,
  free,
  member,
  teammate,
}) {
  const battlefield = await organizer.call("createBattlefield", {
    body: { name: SECRETS.placeName, centerLat: 45.76, centerLng: 4.84, features: [FEATURE] },
  });
  const setUp = {
    invited: [invited, declined, late, waiting],
    accepted: [removed, blocked, free, member, teammate],
    battlefieldId: battlefield.id,
    notes: SECRETS.gameNotes,
  };
  const planned = await planGame(organizer, setUp);
  const live = await makeLiveGame(organizer, [], setUp);
  for (const { id } of [planned, live]) {
    await answerGame(declined, id, "declined", SECRETS.declineReason);
    await organizer.call("removeInvitee", { params: { id: (await invitationOf(removed, id)).id } });
  }
  await organizer.call("blockUser", { body: { userId: blocked.id } });
  return { battlefield, planned, live };
}

async function queueUp(server, { organizer, asked, late, waiting }, id) {
  const edit = (body) => organizer.call("updateGame", { params: { id }, body });
  await edit({ places: 3 });
  await answerGame(waiting, id, "accepted");
  await edit({ answerBy: toIso(server.clock.now()) });
  await answerGame(late, id, "accepted");
  return asked.call("acceptLink", holding(await putLink(organizer, id)));
}

async function play(server, { teammate, member }, gameId) {
  const player = await connectPlayer(server, teammate, gameId);
  const upload = async (file) => (await teammate.call("uploadMedia", { file })).key;
  const toMember = { channel: "private", recipientId: member.id };
  const [privateVoice, publicVoice] = [await upload(sampleVoice()), await upload(sampleVoice())];
  const speak = (audioKey, to = {}) =>
    player.say(undefined, { kind: "voice", audioKey, durationS: 3, ...to });

  await player.join();
  accepted(await player.move({ lat: 44.98765 }));
  accepted(await player.say(SECRETS.publicMessage));
  accepted(await player.say(SECRETS.privateMessage, toMember));
  accepted(await speak(privateVoice, toMember));
  accepted(await speak(publicVoice));
  const { marker } = accepted(await player.mark(SECRETS.markerName));
  player.socket.close();

  const avatar = await upload(samplePicture());
  const home = { discoverable: true, homeLat: 43.21, homeLng: 5.43, homePlaceLabel: "Cassis" };
  await teammate.call("updateMe", { body: { ...home, avatarUrl: `/media/${avatar}` } });
  return { marker, privateVoice, publicVoice, avatar };
}

/** A planned and a live game, with someone in every role and something of every kind in them. */
export async function makeWorld(server) {
  const people = await castPeople(server);
  const { organizer, friend, suitor, member } = people;
  await befriend(organizer, friend);
  await befriend(member, people.teammate);
  const games = await planGames(people);
  await queueUp(server, people, games.live.id);
  return {
    ...games,
    asking: await queueUp(server, people, games.planned.id),
    ...(await play(server, people, games.live.id)),
    people,
    link: await organizer.call("putGameLink", { params: { id: games.live.id }, body: {} }),
    mailed: tokensFor(server, await invitationOf(people.teammate, games.live.id)),
    now: server.clock.now(),
    invitation: await invitationOf(member, games.planned.id),
    request: await suitor.call("requestFriend", { body: { userId: organizer.id } }),
  };
}
