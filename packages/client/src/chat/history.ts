import { type ChatMessage, type GameId, LIMITS } from "@rtgo/shared";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { AccountScope } from "../account/scope";
import { isRefusal, isTemporary } from "../common/failures";
import { allMessages, type ThreadId, type Threads, withMessages } from "./threads";

export interface HistoryState {
  threads: Threads;
  /** False while the threads hold only what was cached or overheard. */
  loaded: boolean;
  /** Threads that are held back to their first message. `private` stands for all private ones. */
  whole: readonly (ThreadId | "private")[];
  /** Why the last catch-up failed. */
  error: unknown;
}

export interface History {
  store: StoreApi<HistoryState>;
  take(messages: readonly ChatMessage[]): void;
  /** Fetches what was missed. It never throws, and tries again while the socket is up. */
  catchUp(): Promise<void>;
  /** Fetches the page before the oldest message held. */
  loadOlder(thread: ThreadId): Promise<void>;
  forget(): void;
}

/** One more than an unread badge can count to. */
const PAGE_SIZE = 100;
const EMPTY: HistoryState = { threads: {}, loaded: false, whole: [], error: null };

export const hasOlder = ({ whole }: HistoryState, thread: ThreadId): boolean =>
  !whole.includes(thread) && (thread === "public" || !whole.includes("private"));

/** One game's messages. Each thread is held from some message up to the newest, with no gap. */
export function createHistory(
  scope: AccountScope,
  gameId: GameId,
  cached: ChatMessage[],
  onErased: () => void,
): History {
  const { api, userId } = scope;
  const store = createStore<HistoryState>(() => ({
    ...EMPTY,
    threads: withMessages({}, cached, userId),
  }));
  // Only a fetch moves this. Pushed messages can overtake each other, and so prove nothing.
  let fetchedSeq = 0;
  let erasures = 0;
  let lastFetch: Promise<unknown> = Promise.resolve();

  const fetchPage = (query: NonNullable<Parameters<typeof api.listMessages>[0]["query"]>) =>
    api.listMessages({ params: { id: gameId }, query: { limit: PAGE_SIZE, ...query } });

  function inTurn(fetching: () => Promise<void>) {
    const done = lastFetch.then(fetching);
    lastFetch = done.catch(() => {});
    return done;
  }

  const take = (messages: readonly ChatMessage[]) =>
    store.setState(({ threads }) => ({ threads: withMessages(threads, messages, userId) }));

  /** Replaces what is held, which may be far behind or hold a deleted account's messages. */
  async function fetchNewest() {
    const held = Object.values(store.getState().threads).map((thread) => thread?.[0]?.seq ?? 0);
    const newest = await fetchPage({});
    // A busy channel must not bury an unread private message.
    const buried = newest.nextCursor
      ? await fetchPage({ thread: "private", beforeSeq: newest.items.at(-1)?.seq })
      : { items: [], nextCursor: undefined };
    fetchedSeq = newest.items[0]?.seq ?? 0;
    if (newest.erasures !== erasures) onErased();
    ({ erasures } = newest);
    const replacedSeq = Math.max(fetchedSeq, ...held);
    const pushed = allMessages(store.getState().threads).filter(({ seq }) => seq > replacedSeq);
    store.setState({
      threads: withMessages({}, [...pushed, ...newest.items, ...buried.items], userId),
      loaded: true,
      whole: [
        ...(newest.nextCursor ? [] : (["public"] as const)),
        ...(buried.nextCursor ? [] : (["private"] as const)),
      ],
    });
  }

  async function fetchMissed() {
    for (let more = true; more;) {
      const page = await fetchPage({ afterSeq: fetchedSeq, limit: LIMITS.mostPageItems });
      if (page.erasures !== erasures) return fetchNewest();
      take(page.items);
      fetchedSeq = page.items.at(-1)?.seq ?? fetchedSeq;
      more = page.nextCursor !== undefined;
    }
  }

  async function fetchWhatIsDue() {
    try {
      await (store.getState().loaded ? fetchMissed() : fetchNewest());
      store.setState({ error: null });
    } catch (error) {
      const shutOut = isRefusal(error, "entitlement_required", "not_found", "forbidden");
      store.setState({ ...(shutOut && EMPTY), error });
      if (isTemporary(error)) throw error;
    }
  }

  return {
    store,
    take,
    catchUp: scope.insist(() => inTurn(fetchWhatIsDue)),
    loadOlder: (thread) =>
      inTurn(async () => {
        if (!store.getState().loaded) return fetchNewest();
        if (!hasOlder(store.getState(), thread)) return;
        const beforeSeq = store.getState().threads[thread]?.at(-1)?.seq;
        const page = await fetchPage({ thread, beforeSeq });
        take(page.items);
        if (!page.nextCursor) store.setState(({ whole }) => ({ whole: [...whole, thread] }));
      }),
    forget: () => store.setState(EMPTY),
  };
}
