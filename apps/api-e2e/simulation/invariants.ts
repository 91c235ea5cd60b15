import { deepStrictEqual, ok } from "node:assert";
import {
  type ChatMessage,
  clientIdOfPacked,
  type GameDetail,
  type LivePosition,
  type Reading,
  Refusal,
  toLivePosition,
} from "@rtgo/shared";
import { eventually, fixesSentIn } from "@rtgo/testing";
import type { Actor } from "./actor";
import type { World } from "./world";

function same(what: string, actual: unknown, expected: unknown) {
  ok(
    Bun.deepEquals(actual, expected),
    `${what}: ${JSON.stringify(actual)}, not ${JSON.stringify(expected)}`,
  );
}

const rowsOf = async ({ server }: World, query: string) =>
  ((await eventually(() => server.ctx.db.execute(query))) as { rows: Record<string, never>[] })
    .rows;

async function agreesOnInvitations({ games, plannedId, chosen }: World, actor: Actor) {
  const { invitations } = actor.phone.account;
  for (const id of games) {
    const truth = await actor.user.call("getGame", { params: { id } }).catch(() => undefined);
    const shown = actor.game(id);
    const facts = (game?: GameDetail, invitation = game?.invitation) => [
      [game?.state, game?.startAt, invitation?.state, invitation?.needsReconfirm],
      game?.participants.map(({ person, state }) => [person.displayName, state]),
    ];
    same(
      `${actor.name}'s game`,
      facts(shown, shown?.invitation && invitations.shown(shown.invitation)),
      facts(truth),
    );
    const choice = id === plannedId && chosen.get(actor.user.id);
    if (choice) same(`${actor.name}'s stored answer`, truth?.invitation?.state, choice);
  }
}

async function agreesOnTheLiveGame({ liveId }: World, { name, user, phone, device }: Actor) {
  const { live, chat } = phone.account;
  const params = { id: liveId };
  const state = live.store.getState();
  same(`${name}'s GPS`, device.location.gpsOn, state.phase === "live" && state.wantsSharing);
  const truth = await user.call("getLiveSnapshot", { params }).catch((error: Refusal) => error);
  if (state.phase === "locked") {
    same(`${name}'s lock`, truth instanceof Refusal && truth.code, "entitlement_required");
  }
  if (state.phase === "waiting") {
    const verdict = user.call("getLiveSnapshot", { params: { id: state.gameId } });
    same(`${name}'s wait`, await verdict.catch(({ code }: Refusal) => code), "game_not_live");
  }
  if (state.phase !== "live") {
    return same(
      `${name}'s leftovers`,
      [live.positions.getState(), live.markers.getState()],
      [{}, []],
    );
  }
  ok(!(truth instanceof Refusal), `${name} still plays, though the server says ${truth}`);

  const names = (markers: readonly { name: string }[]) => markers.map((each) => each.name).sort();
  same(`${name}'s markers`, names(live.markers.getState()), names(truth.markers));
  same(
    `${name}'s team`,
    Object.keys(live.players.getState()).sort(),
    truth.players.map(({ id }) => id).sort(),
  );

  const others = (positions: LivePosition[]) =>
    positions
      .filter(({ userId }) => userId !== user.id)
      .map(({ userId, recordedAt, sharing }) => `${userId} ${recordedAt} ${sharing}`)
      .sort();
  same(
    `${name}'s map`,
    others(Object.values(live.positions.getState())),
    others(truth.positions.map(toLivePosition)),
  );

  const texts = (messages: ChatMessage[]) => messages.map(({ text }) => text).sort();
  const { items } = await user.call("listMessages", { params });
  const { threads } = chat.history(liveId).store.getState();
  same(`${name}'s chat`, texts(Object.values(threads).flat()), texts(items));
}

function showsNobodyWhoStopped({ players }: World, { name, phone }: Actor) {
  const positions = phone.account.live.positions.getState();
  for (const { user, device, name: other } of players) {
    ok(
      device.location.gpsOn || !positions[user.id]?.sharing,
      `${name} sees ${other} sharing with the GPS off`,
    );
  }
}

/** Holds once the faults have stopped and the phones have caught up. */
export async function checkAgreement(world: World) {
  for (const { name, phone } of world.actors) {
    same(`${name}'s connection`, phone.account.connection.store.getState().status, "online");
    same(`${name}'s outbox`, phone.account.outbox.size(), 0);
  }
  for (const actor of world.actors) {
    const { active } = await actor.user.call("getEntitlement");
    same(`${actor.name}'s access`, actor.phone.account.gate.hasAccess(), active);
    await agreesOnInvitations(world, actor);
    await agreesOnTheLiveGame(world, actor);
  }
  for (const player of world.players) showsNobodyWhoStopped(world, player);
}

function acknowledgedFixes({ link }: Actor): Reading[] {
  return link.log.flatMap((crossing) => {
    if (!crossing.isAnswer || !crossing.body.includes('"ok":true')) return [];
    const { refused = [] } = JSON.parse(crossing.body);
    const isRefused = (at: number) => refused.some(({ index }: { index: number }) => index === at);
    return fixesSentIn(crossing).filter((_, at) => !isRefused(at));
  });
}

/** Each write is stored once, or its author was told that it was not. */
export async function checkStorage(world: World) {
  const inGame = `where game_id = '${world.liveId}'`;
  const messages = await rowsOf(world, `select text from messages ${inGame}`);
  for (const { by, text } of world.said) {
    const stored = messages.filter((row) => row.text === text).length;
    const outgoing = by.phone.account.chat.outgoing.getState();
    const kept = outgoing.some(({ payload }) => payload.kind === "text" && payload.text === text);
    ok(stored === 1 || (stored === 0 && kept), `${text} is stored ${stored} times`);
  }

  const markers = await rowsOf(world, `select name, deleted_at from markers ${inGame}`);
  const undone = world.players.flatMap(({ phone: { account } }) => [
    ...account.live.undoneMarkers.getState(),
    ...account.live.unsentMarkers.store.getState().map(({ payload }) => payload),
  ]);
  for (const { name } of world.placed) {
    const stored = markers.filter((row) => row.name === name);
    const notRemoved = stored.filter((row) => !row.deleted_at).length;
    const wasUndone = undone.some((change) => change.name === name);
    ok(stored.length <= 1, `${name} is stored ${stored.length} times`);
    if (!wasUndone) same(`${name} on the map`, notRemoved, world.takenDown.has(name) ? 0 : 1);
  }

  for (const player of world.players) {
    const rows = await rowsOf(
      world,
      `select client_id, (extract(epoch from erased_before) * 1000)::float8 as erased
       from seats left join positions on seats.id = seat_id where user_id = '${player.user.id}'`,
    );
    const stored = new Set<string>(rows.map((row) => row.client_id));
    const missing = acknowledgedFixes(player).filter(
      (fix) => !stored.has(clientIdOfPacked(fix)) && fix.recordedAt >= rows[0].erased,
    );
    same(`${player.name}'s acknowledged fixes that are not stored`, missing, []);
  }
}

export function checkConduct({ secrets, actors, logged, databaseFaults }: World) {
  deepStrictEqual(secrets.leaks, []);
  // Of a database in trouble the server may log, but of no statement that it refused.
  const isExcused = ({ msg, err }: World["logged"][number]) =>
    databaseFaults.struck() > 0 &&
    (/^database |^the relay /.test(msg) ||
      (err?.type === "QueryError" && !/^(2[23]|4[02])/.test(err.code ?? "")));
  same(
    "the server's log",
    logged.filter((line) => !isExcused(line)),
    [],
  );
  for (const { name, phone, link } of actors) {
    same(`${name}'s crash reports`, phone.errors.map(String), []);
    same(
      `${name}'s server errors`,
      link.log.filter(({ body }) => body.includes('"code":"internal"')),
      [],
    );
  }
}
