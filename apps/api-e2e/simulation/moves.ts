import { ok } from "node:assert";
import { NoConnection } from "@rtgo/client";
import { DAY, destination, HOUR, MINUTE, Refusal, SECOND, toIso } from "@rtgo/shared";
import { entitle, invitationOf, setStatus } from "@rtgo/testing";
import type { Actor } from "./actor";
import type { World } from "./world";

/** Something that can happen, how often, and whether the app must be running for it. */
interface Move {
  weight: number;
  inApp?: true;
  /** Who it can happen to. Any player, unless given. */
  suits?(actor: Actor): boolean;
  play(world: World, actor: Actor): unknown;
}

/** A user is told of these, and carries on. */
function shrug(error: unknown) {
  if (!(error instanceof Refusal || error instanceof NoConnection)) throw error;
}

const somewhere = ({ dice }: World) =>
  destination({ lat: 45.76, lng: 4.84 }, dice.below(360), dice.below(500));
const inGame = ({ phone }: Actor) => phone.account.live.store.getState().phase === "live";
const hasNoSignal = ({ device }: Actor) => !device.network.current();
const uniqueText = ({ story }: World, kind: string) => `<${kind} ${story.length}>`;

async function respond(world: World, player: Actor, how: "answer" | "undo") {
  const { dice, plannedId, liveId, chosen } = world;
  const actor = dice.pick(
    world.actors.filter(({ user, running }) => user === player.user && running),
  );
  const { invitations } = actor.phone.account;
  const aboutPlanned =
    how === "undo" ? invitations.undoable.getState()[plannedId] : dice.percent(65);
  const game = actor.game(aboutPlanned ? plannedId : liveId);
  const answer = dice.percent(aboutPlanned ? 50 : 80) ? "accepted" : "declined";
  if (!game?.invitation) return;
  if (how === "undo") await invitations.undo(game.id);
  else await invitations.answer({ ...game, invitation: game.invitation }, answer);
  if (aboutPlanned && chosen.get(actor.user.id) !== null) {
    chosen.set(actor.user.id, invitations.shown(game.invitation).state);
  }
}

const USER_MOVES: Record<string, Move> = {
  answers: {
    weight: 14,
    suits: ({ name }) => name !== "ana",
    inApp: true,
    play: (world, actor) => respond(world, actor, "answer"),
  },
  undoes: {
    weight: 4,
    suits: ({ phone }) =>
      Object.values(phone.account.invitations.undoable.getState()).some(Boolean),
    inApp: true,
    play: (world, actor) => respond(world, actor, "undo"),
  },
  joins: {
    suits: (actor) => !inGame(actor),
    weight: 9,
    inApp: true,
    play: ({ liveId }, { phone }) => void phone.account.live.join(liveId).catch(shrug),
  },
  "arrives with no signal and joins": {
    suits: (actor) => !inGame(actor),
    weight: 4,
    inApp: true,
    async play({ liveId, plannedId, dice }, actor) {
      actor.device.network.set(false);
      await actor.kill();
      await actor.launch();
      const { live, gate } = actor.phone.account;
      const id = dice.percent(80) ? liveId : plannedId;
      const before = live.store.getState();
      await live.join(id).catch(shrug);
      const after = live.store.getState();
      ok(gate.hasAccess() || after.phase === before.phase, `${actor.name} got in without access`);
    },
  },
  "retries what was refused": {
    suits: inGame,
    weight: 2,
    inApp: true,
    async play(_, { phone }) {
      const { live, chat } = phone.account;
      await live.unsentMarkers.retry();
      for (const { clientId } of chat.outgoing.getState()) await chat.retry(clientId);
    },
  },
  leaves: { weight: 1, inApp: true, play: (_, { phone }) => phone.account.live.leave() },
  "switches sharing": {
    suits: inGame,
    weight: 4,
    inApp: true,
    play: ({ dice }, { phone }) => phone.account.live.setSharing(dice.percent(55)),
  },
  walks: {
    suits: inGame,
    weight: 20,
    async play(world, actor) {
      // The system wakes a killed app whose GPS is on.
      if (!actor.running && actor.device.location.gpsOn) {
        actor.device.foreground.set(false);
        await actor.launch();
      }
      void actor.phone.moveTo({ ...somewhere(world), speedMps: 1.4 });
    },
  },
  "places a marker": {
    suits: inGame,
    weight: 8,
    inApp: true,
    async play(world, by) {
      if (!inGame(by)) return;
      const name = uniqueText(world, "marker");
      world.secrets.add({ text: name, author: by.user.id });
      world.placed.push({ by, name });
      await by.phone.account.live.addMarker({ name, category: "rally", ...somewhere(world) });
    },
  },
  "removes a marker": {
    suits: inGame,
    weight: 4,
    inApp: true,
    async play({ dice, takenDown }, { phone }) {
      const markers = phone.account.live.markers.getState();
      const marker = markers[dice.below(markers.length || 1)];
      if (!marker) return;
      takenDown.add(marker.name);
      await phone.account.live.removeMarker(marker.key);
    },
  },
  writes: {
    suits: inGame,
    weight: 10,
    inApp: true,
    async play(world, by) {
      const { id } = world.dice.pick(world.players).user;
      const recipient = world.dice.percent(40) && id !== by.user.id ? id : undefined;
      if (!inGame(by)) return;
      const text = uniqueText(world, "message");
      world.secrets.add({ text, author: by.user.id, recipient });
      world.said.push({ by, text });
      const thread = recipient ?? "public";
      await by.phone.account.chat.send({ kind: "text", gameId: world.liveId, thread, text });
    },
  },
};

const PHONE_FAULTS: Record<string, Move> = {
  "loses signal": { weight: 3, play: (_, { device }) => device.network.set(false) },
  "finds signal": {
    weight: 5,
    suits: hasNoSignal,
    play: (_, { device }) => device.network.set(true),
  },
  "loses the socket": { weight: 2, play: (_, { link }) => link.cutSockets() },
  "pockets the phone": { weight: 3, play: (_, { device }) => device.foreground.set(false) },
  "is killed": { weight: 1.5, play: (_, actor) => actor.kill() },
  "is killed with unsent writes": {
    weight: 4,
    suits: ({ running, phone }) => running && phone.account.outbox.size() > 0,
    play: (_, actor) => actor.kill(),
  },
  "sets the clock": {
    weight: 2,
    play: ({ dice }, { clock }) =>
      (clock.wrongByMs = dice.pick([0, MINUTE, -HOUR, 3 * HOUR, -2 * DAY])),
  },
};

const SERVER_MOVES: Record<string, Move> = {
  "is removed": {
    weight: 2,
    async play({ dice, games, organizer, secrets, liveId, chosen }, { user }) {
      const gameId = dice.pick(games);
      if (user === organizer) return;
      const { id } = await invitationOf(user, gameId);
      await organizer.call("removeInvitee", { params: { id } });
      if (gameId === liveId) secrets.shutOut(user.id, "removed");
      else chosen.set(user.id, null);
    },
  },
  "is invited again": {
    weight: 2,
    async play({ dice, games, organizer, secrets, liveId, chosen }, { user }) {
      const gameId = dice.pick(games);
      if (gameId === liveId) secrets.letIn(user.id, "removed");
      else chosen.set(user.id, null);
      await organizer.call("invite", { body: { gameId, inviteeIds: [user.id] } });
    },
  },
  "sees the game moved": {
    weight: 2,
    play({ server, organizer, plannedId, dice }) {
      const startAt = toIso(server.clock.now() + dice.pick([HOUR, 2 * HOUR, 3 * DAY, 9 * DAY]));
      return organizer.call("updateGame", { params: { id: plannedId }, body: { startAt } });
    },
  },
  "is refunded": {
    weight: 1.5,
    async play({ secrets }, { user }) {
      await setStatus(user, "refunded");
      secrets.shutOut(user.id, "unpaid");
    },
  },
  "has 10 s of access left": {
    weight: 1.5,
    async play({ server, secrets }, { user }) {
      const expiresAt = server.clock.now() + 10 * SECOND;
      secrets.letIn(user.id, "unpaid");
      await entitle(user, expiresAt);
      secrets.shutOut(user.id, "unpaid", Math.max(expiresAt, server.clock.now()));
    },
  },
  subscribes: {
    weight: 5,
    play({ secrets }, { user }) {
      secrets.letIn(user.id, "unpaid");
      return entitle(user);
    },
  },
  "outlives the tokens": { weight: 1.5, play: ({ server }) => server.advance(16 * MINUTE) },
  "sees the server restart": {
    weight: 0.5,
    async play({ server, databaseFaults }) {
      // A server does not start without its database.
      await server.restart(databaseFaults.stop);
      databaseFaults.start();
    },
  },
  "sees the game end": {
    weight: 0.3,
    play: ({ organizer, liveId }) => organizer.call("endGame", { params: { id: liveId } }),
  },
};

const DATABASE_FAULTS: Record<string, Move> = {
  "sees the database cut off": { weight: 0.7, play: (world) => world.databaseFaults.cutAll() },
  "sees the database go down": { weight: 0.7, play: (world) => world.databaseFaults.takeDown() },
  "sees the database fall silent": {
    weight: 0.1,
    play: (world) => world.databaseFaults.silenceAll(),
  },
};

const MOVES = { ...USER_MOVES, ...PHONE_FAULTS, ...SERVER_MOVES, ...DATABASE_FAULTS };
const DECK = Object.entries(MOVES).flatMap((entry) =>
  Array.from({ length: entry[1].weight * 10 }, () => entry),
);

export async function playMove(world: World) {
  const [name, move] = world.dice.pick(DECK);
  const cast = name in PHONE_FAULTS ? world.actors : world.players;
  const first = world.dice.below(cast.length);
  const actor = [...cast.slice(first), ...cast].find(move.suits ?? (() => true));
  if (!actor) return;
  world.story.push(`${actor.name} ${name}`);
  if (move.inApp) {
    actor.device.foreground.set(true);
    await actor.launch();
  }
  try {
    await move.play(world, actor);
  } catch (error) {
    shrug(error);
  }
}
