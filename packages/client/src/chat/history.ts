import { type ChatMessage, type GameId, LIMITS } from "@rtgo/shared";
import pLimit from "p-limit";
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

interface Hooks {
  onErased(): void;
  /** The server's database was restored, and numbers above `seq` now belong to other messages. */
  onRewound(seq: number): void;
}

/** The highest number up to which what was held still stands, if a restore took back the rest. */
function rewoundTo(held: ChatMessage[], newest: ChatMessage[]): number | undefined {
  const idOf = new Map(newest.map(({ seq, id }) => [seq, id]));
  const lastSeq = newest[0]?.seq ?? 0;
  const gone = held.filter(({ seq, id }) => seq > lastSeq || (idOf.get(seq) ?? id) !== id);
  if (gone.length === 0) return undefined;
  return gone.reduce((lowest, { seq }) => Math.min(lowest, seq - 1), lastSeq);
}

/** One game's messages. Each thread is held from some message up to the newest, with no gap. */
export function createHistory(
  scope: AccountScope,
  gameId: GameId,
  cached: ChatMessage[],
  { onErased, onRewound }: Hooks,
): History {
  const { api, userId } = scope;
  const store = createStore<HistoryState>(() => ({
    ...EMPTY,
    threads: withMessages({}, cached, userId),
  }));
  // Only a fetch moves this. Pushed messages can overtake each other, and so prove nothing.
  let fetchedSeq = 0;
  let erasures = 0;
  const oneAtATime = pLimit(1);

  const fetchPage = (query: NonNullable<Parameters<typeof api.listMessages>[0]["query"]>) =>
    api.listMessages({ params: { id: gameId }, query: { limit: PAGE_SIZE, ...query } });

  const take = (messages: readonly ChatMessage[]) =>
    store.setState(({ threads }) => ({ threads: withMessages(threads, messages, userId) }));

  const allHeld = () => allMessages(store.getState().threads);

  /** Replaces what is held, which may be far behind or hold messages that no longer exist. */
  async function fetchNewest() {
    const held = allHeld();
    const newest = await fetchPage({});
    // A busy channel must not bury an unread private message.
    const buried = newest.nextCursor
      ? await fetchPage({ thread: "private", beforeSeq: newest.items.at(-1)?.seq })
      : { items: [], nextCursor: undefined };
    fetchedSeq = newest.items[0]?.seq ?? 0;
    if (newest.erasures !== erasures) onErased();
    ({ erasures } = newest);
    const fetched = [...newest.items, ...buried.items];
    const intactSeq = rewoundTo(held, fetched);
    if (intactSeq !== undefined) onRewound(intactSeq);
    const replaced = new Set(held.map(({ id }) => id));
    const pushed = allHeld().filter(({ id, seq }) => seq > fetchedSeq && !replaced.has(id));
    store.setState({
      threads: withMessages({}, [...pushed, ...fetched], userId),
      loaded: true,
      whole: [
        ...(newest.nextCursor ? [] : (["public"] as const)),
        ...(buried.nextCursor ? [] : (["private"] as const)),
      ],
    });
  }

  /** Starts at the last message fetched, to see that it and those pushed since still exist. */
  async function fetchMissed() {
    const unconfirmed = new Set(allHeld().flatMap(({ id, seq }) => (seq >= fetchedSeq ? id : [])));
    let afterSeq = Math.max(0, fetchedSeq - 1);
    const missed: ChatMessage[] = [];
    for (let more = true; more;) {
      const page = await fetchPage({ afterSeq, limit: LIMITS.maxPageItems });
      if (page.erasures !== erasures) return fetchNewest();
      for (const { id } of page.items) unconfirmed.delete(id);
      missed.push(...page.items);
      afterSeq = page.items.at(-1)?.seq ?? afterSeq;
      more = page.nextCursor !== undefined;
      if (unconfirmed.size > 0) continue;
      take(missed.splice(0));
      fetchedSeq = Math.max(fetchedSeq, afterSeq);
    }
    if (unconfirmed.size > 0) await fetchNewest();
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
    catchUp: scope.retryWhileOnline(() => oneAtATime(fetchWhatIsDue)),
    loadOlder: (thread) =>
      oneAtATime(async () => {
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
