import { MINUTE, SECOND } from "@rtgo/shared";
import pLimit from "p-limit";
import type { Bus } from "../../core/bus";
import type { Context } from "../../core/context";
import { withLease } from "../../core/jobs/claim";
import { createRunningWork } from "../../core/running-work";
import type { SocketServer } from "../../core/sockets/types";
import { userRoom } from "../../core/sockets/users";
import { isMailed } from "./kinds";
import { nextDueAt, QUIET_MS, waitForApps } from "./queue";
import { sendBatch } from "./send-batch";

/** Finds what a server that has since stopped left in the queue. */
const POLL_MS = MINUTE;
const BUSY_RETRY_MS = SECOND;
const FAULT_RETRY_MS = 10 * SECOND;
/** One server sends at a time. If it dies, another takes over after this long. */
const LEASE = { name: "send-mail", everyMs: 2 * MINUTE };
/** A batch begins no mail after this long, so that it ends well within its lease. */
const MAX_BATCH_MS = 30 * SECOND;

export interface MailSender {
  sendDue(): Promise<void>;
  stop(): Promise<void>;
}

/** Sends the queued mails as they fall due. */
export function startMailSender(ctx: Context, bus: Bus, io: SocketServer): MailSender {
  const { clock, log } = ctx;
  const publicUrl = ctx.publicUrl();
  if (!publicUrl) {
    log.warn("PUBLIC_URL is not set, so no mail about games is sent: its links would lead nowhere");
    return { async sendDue() {}, async stop() {} };
  }

  const oneAtATime = pLimit(1);
  const postponing = createRunningWork();
  let stopped = false;
  let timer: { at: number; cancel(): void } | undefined;

  function wakeIn(delayMs: number) {
    const at = clock.elapsed() + delayMs;
    if (stopped || (timer && timer.at <= at)) return;
    timer?.cancel();
    const cancel = clock.after(delayMs, () => {
      timer = undefined;
      void sendDue();
    });
    timer = { at, cancel };
  }

  /** Gives the time to wait before looking again. */
  const drain = async (): Promise<number> => {
    await postponing.settled();
    for (;;) {
      if (stopped) return POLL_MS;
      const waitMs = (await nextDueAt(ctx)) - clock.now();
      if (waitMs > 0) return Math.min(waitMs, POLL_MS);
      const endsAt = clock.elapsed() + MAX_BATCH_MS;
      const mayGoOn = () => !stopped && clock.elapsed() < endsAt;
      const won = await withLease(ctx, LEASE, () => sendBatch(ctx, publicUrl, mayGoOn));
      if (!won) return BUSY_RETRY_MS;
    }
  };

  const sendDue = () =>
    oneAtATime(drain).then(wakeIn, (err) => {
      log.error({ err }, "the mail queue could not be worked through");
      wakeIn(FAULT_RETRY_MS);
    });

  // Every server hears of each notice, and speaks for the apps that are connected to it.
  bus.subscribe("toUsers", async ({ userIds, event, payload }) => {
    if (stopped || event !== "notice" || !isMailed(payload.kind)) return;
    wakeIn(QUIET_MS);
    const connected = userIds.filter((id) => io.sockets.adapter.rooms.has(userRoom(id)));
    if (connected.length > 0) await postponing.track(waitForApps(ctx, connected, payload));
  });
  wakeIn(0);

  return {
    sendDue,
    async stop() {
      stopped = true;
      timer?.cancel();
      await oneAtATime(postponing.settled);
    },
  };
}
