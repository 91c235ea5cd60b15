import { type ErrorBody, type Fix, fixSchema, invalidInput, Refusal, toIso } from "@rtgo/shared";
import type { Context } from "../../core/context";
import type { AllowanceName } from "../../core/rate-limit/allowances";
import { sendMessage } from "../chat/send";
import type { Feeds } from "./broadcast/feeds";
import type { EventHandlers } from "./dispatcher";
import { addMarker, removeMarker } from "./markers";
import type { Pass, Passes } from "./passes/passes";
import type { PositionIntake } from "./positions/intake";
import { turnSharingOff } from "./sharing/sharing";

/** Counts what `store` keeps against the player's allowance for the day. */
const charged = <T>(
  ctx: Context,
  pass: Pass,
  name: AllowanceName,
  store: () => Promise<T>,
  uses = 1,
) => ctx.limiter.spendOn([{ name, subject: pass.userId, uses }], store);

export const createEventHandlers = (
  ctx: Context,
  passes: Passes,
  feeds: Feeds,
  intake: PositionIntake,
): EventHandlers => ({
  async "game:join"({ socket, userId }, { gameId }, pass) {
    if (!socket) throw new Refusal("invalid_input", "event: Needs a socket", { field: "event" });
    const snapshot = await feeds.follow(socket, gameId, async () => {
      await passes.obtain(userId, gameId);
      pass.assertNotLost();
    });
    return { ...snapshot, serverTime: toIso(ctx.clock.now()) };
  },

  async "game:leave"({ socket }, { gameId }) {
    if (socket) feeds.unfollow(socket, gameId);
  },

  "sharing:off": (caller, sent) => turnSharingOff(ctx, caller, sent),

  async position({ sessionId }, { takeOver, ...fix }, pass) {
    const [fault] = await charged(ctx, pass, "fixesPerDay", () =>
      intake.receive(pass, { sessionId, takeOver }, [fix]),
    );
    if (fault) throw fault;
  },

  async "position:batch"({ sessionId }, { fixes, takeOver }, pass) {
    const refused: { index: number; error: ErrorBody }[] = [];
    const parsed: { index: number; fix: Fix }[] = [];
    for (const [index, sent] of fixes.entries()) {
      const { data, error } = fixSchema.safeParse(sent);
      if (error) refused.push({ index, error: invalidInput(error).body });
      else parsed.push({ index, fix: data });
    }
    const faults = await charged(
      ctx,
      pass,
      "fixesPerDay",
      () =>
        intake.receive(
          pass,
          { sessionId, takeOver },
          parsed.map(({ fix }) => fix),
        ),
      parsed.length,
    );
    for (const [at, { index }] of parsed.entries()) {
      const fault = faults[at];
      if (fault) refused.push({ index, error: fault.body });
    }
    return { refused: refused.sort((a, b) => a.index - b.index) };
  },

  "marker:add": async (_, placed, pass) => ({
    marker: await charged(ctx, pass, "markersPerDay", () => addMarker(ctx, pass, placed)),
  }),
  "marker:remove": (_, { markerId }, pass) => removeMarker(ctx, pass, markerId),
  "chat:send": async (_, sent, pass) => ({
    message: await charged(ctx, pass, "messagesPerDay", () => sendMessage(ctx, pass, sent)),
  }),
});
