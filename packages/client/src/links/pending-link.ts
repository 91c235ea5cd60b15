import { DAY } from "@rtgo/shared";
import { z } from "zod";
import { createStore } from "zustand/vanilla";
import type { Account } from "../account/account";
import type { ClientOptions } from "../options";
import { decodeRecord, encodeRecord } from "../storage/records";
import { type HeldLink, heldLinkSchema } from "./links";

const KEY = "rtgo.pendingLink";
/** Someone who signs in later than this has forgotten the link, or is someone else. */
const MAX_WAIT_MS = DAY;

const pendingLinkSchema = heldLinkSchema.extend({ since: z.number() });

export type PendingLink = ReturnType<typeof createPendingLink>;

/** A link that was accepted while signed out. It waits on the phone for an account with a name. */
export function createPendingLink(
  { device: { storage }, clock }: ClientOptions,
  report: (error: unknown) => void,
) {
  const store = createStore<z.infer<typeof pendingLinkSchema> | null>(() => null);

  const loaded = storage
    .getItem(KEY)
    .then((text) => store.setState(decodeRecord(text, pendingLinkSchema) ?? null, true))
    .then(forgetIfOld)
    .catch(report);

  async function forget() {
    store.setState(null, true);
    await storage.removeItem(KEY).catch(report);
  }

  function forgetIfOld() {
    const pending = store.getState();
    if (pending && clock.now() - pending.since > MAX_WAIT_MS) void forget();
  }

  return {
    store,
    forget,
    async keep(link: HeldLink) {
      const pending = { ...link, since: clock.now() };
      store.setState(pending, true);
      await storage.setItem(KEY, encodeRecord(pending)).catch(report);
    },
    /** Moves it to the account's outbox, now or once the profile is saved. */
    handTo({ user, links, onDispose }: Account) {
      async function handOver() {
        await loaded;
        forgetIfOld();
        const pending = store.getState();
        if (!pending || !user.getState().username) return;
        await links.accept(heldLinkSchema.parse(pending));
        await forget();
      }
      const tryNow = () => void handOver().catch(report);
      onDispose(user.subscribe(tryNow));
      tryNow();
    },
  };
}
