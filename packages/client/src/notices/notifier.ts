import { LIMITS, type Notice } from "@rtgo/shared";
import type { AccountScope } from "../account/scope";
import { createHooks } from "../common/hooks";

/** Brings notices to the phone. It may bring one twice: `createNotices` shows it once. */
export interface Notifier {
  /** Starts delivery for the signed-in account. */
  register(): Promise<void>;
  /** Notices that arrive together are given together, oldest first. */
  onMessage(listener: (notices: Notice[]) => void): () => void;
}

/** In-app notices alone: those that arrive on the socket, and those stored while it was down. */
export function createLocalNotifier({
  api,
  connection,
  retryWhileOnline,
  report,
}: AccountScope): Notifier {
  const listeners = createHooks<[Notice[]]>(report);

  async function catchUp() {
    const query = { status: "new", limit: LIMITS.maxPageItems } as const;
    const { items } = await api.listNotices({ query });
    if (items.length > 0) await listeners.run(items.reverse());
  }

  return {
    async register() {
      connection.on("notice", (notice) => void listeners.run([notice]));
      connection.onConnected(retryWhileOnline(catchUp));
    },
    onMessage: listeners.add,
  };
}
