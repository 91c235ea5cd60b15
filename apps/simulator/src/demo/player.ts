import { createWalker, DEMO_SITE, type Walker } from "@rtgo/client";
import { type Game, type LatLng, MINUTE, SECOND, type UserId } from "@rtgo/shared";
import { CAST, holds, MARKERS, RADIO_LINES, type Role } from "./cast";
import { shifted } from "./offset";
import { asTeammate, isSimulated, openPhone } from "./phone";
import { startRoutine } from "./routine";
import type { Running, Stage } from "./stage";

const ROLES: Role[] = Object.values(CAST);
/** The teammates take turns, so the team says one thing this often. */
const TURN_MS = 40 * SECOND;
const PATROL_M = 30;
const EMPTY_BATTERY_PCT = 4;
/** How long to wait for the organizer's position in a game that has no battlefield. */
const FIND_ORGANIZER_MS = 10 * SECOND;

/** One teammate in one live game, on a phone of its own so that it can play several at once. */
export async function play(stage: Stage, role: Role, game: Game): Promise<Running> {
  const { client, device, account } = await openPhone(stage, asTeammate(role));
  const { live, chat, userId } = account;
  const joinedAt = stage.clock.elapsed();
  let field: LatLng | undefined;
  let walker: Walker | undefined;
  let turn = ROLES.indexOf(role);

  const say = (text: string, thread: UserId | "public" = "public") =>
    chat.send({ gameId: game.id, thread, kind: "text", text });

  function center(elapsedMs: number): LatLng | undefined {
    const { battlefield, organizerId } = game;
    if (battlefield) return { lat: battlefield.centerLat, lng: battlefield.centerLng };
    const organizer = organizerId ? live.positions.getState()[organizerId] : undefined;
    return organizer ?? (elapsedMs > FIND_ORGANIZER_MS ? DEMO_SITE : undefined);
  }

  async function takeTurn(middle: LatLng) {
    await say(RADIO_LINES[turn % RADIO_LINES.length] ?? "");
    const marker = MARKERS[ROLES.indexOf(role)];
    if (!marker) return;
    const { name, category, at } = marker;
    const earlier = live.markers.getState().filter(({ creatorId }) => creatorId === userId);
    for (const { key } of earlier) await live.removeMarker(key);
    await live.addMarker({ name, category, ...shifted(middle, at) });
  }

  async function tick() {
    if (live.store.getState().phase === "idle") await live.join(game.id);
    if (live.store.getState().phase !== "live") return;
    const elapsedMs = stage.clock.elapsed() - joinedAt;
    field ??= center(elapsedMs);
    if (!field) return;
    walker ??= createWalker(shifted(field, role.post), PATROL_M);

    const usedPct = Math.floor(elapsedMs / MINUTE) % (role.batteryPct - EMPTY_BATTERY_PCT);
    device.battery.reading = { batteryPct: role.batteryPct - usedPct, charging: false };
    device.network.set(!holds(role.losesSignal, elapsedMs));
    const fix = walker.step(stage.clock.now(), holds(role.rests, elapsedMs) ? 0 : role.speedMps);
    // Not awaited: an acknowledgement can take as long as a step.
    device.location.deliver(fix).catch(stage.onError);

    const dueTurn = Math.floor(elapsedMs / TURN_MS);
    if (dueTurn < turn) return;
    await takeTurn(field);
    turn += ROLES.length * (1 + Math.floor((dueTurn - turn) / ROLES.length));
  }

  account.connection.on("chat", ({ gameId, recipientId, sender }) => {
    if (gameId !== game.id || recipientId !== userId || isSimulated(sender)) return;
    say("Copy that. I am only simulated, but this reached me.", sender.id).catch(stage.onError);
  });

  const routine = startRoutine(stage, SECOND, tick);
  return {
    async stop() {
      await routine.stop();
      await client.dispose();
    },
  };
}
