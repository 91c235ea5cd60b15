import {
  clientIdOfPacked,
  type Fix,
  fixSchema,
  invalidInput,
  knownOrNull,
  Refusal,
  toIso,
} from "@rtgo/shared";
import type { Context } from "../../core/context";
import type { AllowanceName } from "../../core/rate-limit/allowances";
import type { PlayerSocket } from "../../core/sockets/types";
import { sendMessage } from "../chat/send";
import type { Feeds } from "./broadcast/feeds";
import { toBrief } from "./broadcast/snapshot";
import type { EventHandlers } from "./dispatcher";
import { addMarker, removeMarker } from "./markers";
import type { Pass, Passes } from "./passes/passes";
import type { PositionIntake } from "./positions/intake";
import type { SentFix } from "./positions/store-fixes";
import { turnSharingOff } from "./sharing/sharing";

/** Counts what `store` keeps against the player's allowance for the day. */
const charged = <T>(ctx: Context, pass: Pass, name: AllowanceName, store: () => Promise<T>) =>
  ctx.limiter.spendOn([{ name, subject: pass.userId }], store);

function fromJson(fix: Fix): SentFix {
  const {
    clientId,
    lat,
    lng,
    accuracyM,
    speedMps = null,
    headingDeg = null,
    charging,
    sharing,
  } = fix;
  const battery = knownOrNull(fix.batteryPct);
  const batteryPct = battery === null ? null : Math.round(battery);
  const recordedAt = Date.parse(fix.recordedAt);
  const reading = {
    lat,
    lng,
    accuracyM,
    speedMps,
    headingDeg,
    batteryPct,
    charging,
    sharing,
    recordedAt,
  };
  return { clientId, reading };
}

const listRefused = (faults: (Refusal | undefined)[]) =>
  faults.flatMap((fault, index) => (fault ? [{ index, error: fault.body }] : []));

function requireSocket(socket: PlayerSocket | undefined): PlayerSocket {
  if (socket) return socket;
  throw new Refusal("invalid_input", "event: Needs a socket", { field: "event" });
}

async function confirmPass(passes: Passes, pass: Pass) {
  await passes.obtain(pass.userId, pass.gameId);
  pass.assertNotLost();
}

export const createEventHandlers = (
  ctx: Context,
  passes: Passes,
  feeds: Feeds,
  intake: PositionIntake,
): EventHandlers => ({
  async "game:join"({ socket }, { gameId, brief }, pass) {
    const snapshot = await feeds.follow(requireSocket(socket), gameId, {
      read: (feed) => feed.snapshot(),
      confirm: () => confirmPass(passes, pass),
    });
    return { ...(brief ? toBrief(snapshot) : snapshot), serverTime: toIso(ctx.clock.now()) };
  },

  "chat:follow": ({ socket }, { gameId }, pass) =>
    feeds.follow(requireSocket(socket), gameId, {
      chatOnly: true,
      read: (feed) => feed.ready(),
      confirm: () => confirmPass(passes, pass),
    }),

  async "game:leave"({ socket }, { gameId }) {
    if (socket) feeds.unfollow(socket, gameId);
  },

  "sharing:off": (caller, sent) => turnSharingOff(ctx, caller, sent),

  async position({ sessionId }, { takeOver, ...fix }, pass) {
    const [fault] = await intake.receive(pass, { sessionId, takeOver }, [fromJson(fix)]);
    if (fault) throw fault;
  },

  async "position:batch"({ sessionId }, { fixes, takeOver }, pass) {
    const parsed = fixes.map((sent) => fixSchema.safeParse(sent));
    const wellFormed = parsed.flatMap(({ data }) => (data ? [fromJson(data)] : []));
    const faults = await intake.receive(pass, { sessionId, takeOver }, wellFormed);
    return {
      refused: listRefused(
        parsed.map(({ error }) => (error ? invalidInput(error) : faults.shift())),
      ),
    };
  },

  async fixes({ sessionId }, { fixes, takeOver }, pass) {
    const sent = fixes.map((reading) => ({ clientId: clientIdOfPacked(reading), reading }));
    const faults = await intake.receive(pass, { sessionId, takeOver }, sent);
    return faults.some(Boolean) ? { refused: listRefused(faults) } : {};
  },

  "marker:add": async (_, placed, pass) => ({
    marker: await charged(ctx, pass, "markersPerDay", () => addMarker(ctx, pass, placed)),
  }),
  "marker:remove": (_, { markerId }, pass) => removeMarker(ctx, pass, markerId),
  "chat:send": async (_, sent, pass) => ({
    message: await charged(ctx, pass, "messagesPerDay", () => sendMessage(ctx, pass, sent)),
  }),
});
