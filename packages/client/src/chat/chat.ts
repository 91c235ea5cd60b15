import { type ChatMessage, type GameId, SECOND } from "@rtgo/shared";
import { z } from "zod";
import type { AccountScope } from "../account/scope";
import { createHooks } from "../common/hooks";
import type { Live } from "../live/live";
import { createHistory, type History, type HistoryState } from "./history";
import { createHistoryCache } from "./history-cache";
import type { Recordings } from "./outgoing";
import { createSender } from "./sender";
import { allMessages, arrivalsBetween, countUnread, type ThreadId } from "./threads";

const SAVE_DELAY_MS = SECOND;

const threadKey = (gameId: GameId, thread: ThreadId) => `${gameId}/${thread}`;

export function createChat(scope: AccountScope, live: Live, recordings?: Recordings) {
  const { clock, connection, userId } = scope;
  const cache = createHistoryCache(scope.records);
  const histories = new Map<GameId, History>();
  const readMarks = scope.keptStore("chat/read", z.record(z.string(), z.number()), {});
  const drafts = scope.keptStore("chat/drafts", z.record(z.string(), z.string()), {});
  const arrived = createHooks<[ChatMessage]>(scope.report);
  const take = (message: ChatMessage) => history(message.gameId).take([message]);
  const sender = createSender(scope, recordings, take);

  const eraseDownloads = () => void recordings?.eraseDownloads().catch(scope.report);

  const unsaved = new Set<GameId>();
  let cancelSave = () => {};
  let signedOut = false;

  function save() {
    cancelSave();
    for (const gameId of signedOut ? [] : unsaved) {
      cache.write(gameId, history(gameId).store.getState().threads);
    }
    unsaved.clear();
  }

  /** However a message comes back, by ack, push or catch-up, it stops being outgoing. */
  function settleOutgoing(messages: ChatMessage[]) {
    const delivered = new Set(
      messages.filter(({ senderId }) => senderId === userId).map(({ clientId }) => clientId),
    );
    for (const { clientId } of sender.outgoing.getState()) {
      if (delivered.has(clientId)) sender.discard(clientId);
    }
  }

  function lowerReadMarks(gameId: GameId, seq: number) {
    for (const [key, readSeq] of Object.entries(readMarks.getState())) {
      if (key.startsWith(gameId) && readSeq > seq) readMarks.setState({ [key]: seq });
    }
  }

  function announce(gameId: GameId, now: HistoryState, before: HistoryState) {
    const game = live.store.getState();
    if (game.phase !== "live" || game.gameId !== gameId) return;
    // Someone who has just opened the game sees what was said before as a count on its map.
    if (now.loaded && !before.loaded && scope.device.foreground.current()) return;
    const newest = arrivalsBetween(before.threads, now.threads, userId).at(-1);
    if (newest) void arrived.run(newest);
  }

  function history(gameId: GameId): History {
    const known = histories.get(gameId);
    if (known) return known;
    const opened = createHistory(scope, gameId, cache.read(gameId), {
      onErased: eraseDownloads,
      onRewound: (seq) => lowerReadMarks(gameId, seq),
    });
    histories.set(gameId, opened);
    opened.store.subscribe((now, before) => {
      const { threads } = now;
      if (threads === before.threads) return;
      announce(gameId, now, before);
      if (sender.outgoing.getState().length > 0) settleOutgoing(allMessages(threads));
      if (unsaved.size === 0) cancelSave = clock.after(SAVE_DELAY_MS, save);
      unsaved.add(gameId);
    });
    return opened;
  }

  const holdsAny = (gameId: GameId) => histories.has(gameId) || cache.read(gameId).length > 0;

  function forget(gameId: GameId) {
    if (!holdsAny(gameId)) return;
    history(gameId).forget();
    eraseDownloads();
  }

  function forgetAll() {
    for (const each of histories.values()) each.forget();
    cache.clear();
    eraseDownloads();
  }

  connection.on("chat", take);
  connection.on("player:left", (left) => left.userId === userId && forget(left.gameId));
  connection.on("refresh", ({ topic, gameId }) => {
    if (topic === "erasure" && gameId && holdsAny(gameId)) void history(gameId).catchUp();
  });
  live.onJoined((gameId) => history(gameId).catchUp());
  live.store.subscribe((game) => {
    const shutOut = game.phase === "locked" || (game.phase === "over" && game.why === "removed");
    if (shutOut) forget(game.gameId);
  });
  scope.onDispose(save);
  scope.onSignOut((accountDeleted) => {
    signedOut = true;
    forgetAll();
    if (!accountDeleted) return;
    for (const { clientId } of sender.outgoing.getState()) sender.discard(clientId);
  });

  return {
    ...sender,
    history,
    readMarks,
    /** Runs for a teammate's new message in the joined game: the last, if several come at once. */
    onArrived: arrived.add,
    /** Erases every message and recording that was received. Drafts and unsent ones stay. */
    forgetAll,

    /** Each thread that has any, with its count of messages from others that are not yet read. */
    unread(gameId: GameId): Partial<Record<ThreadId, number>> {
      const { threads } = history(gameId).store.getState();
      const counts = (Object.keys(threads) as ThreadId[]).map((thread) => {
        const readSeq = readMarks.getState()[threadKey(gameId, thread)] ?? 0;
        return [thread, countUnread(threads[thread], readSeq, userId)] as const;
      });
      return Object.fromEntries(counts.filter(([, count]) => count > 0));
    },

    markRead(gameId: GameId, thread: ThreadId) {
      const key = threadKey(gameId, thread);
      const seq = history(gameId).store.getState().threads[thread]?.[0]?.seq ?? 0;
      if (seq > (readMarks.getState()[key] ?? 0)) readMarks.setState({ [key]: seq });
    },

    draft: (gameId: GameId, thread: ThreadId) => drafts.getState()[threadKey(gameId, thread)] ?? "",

    saveDraft(gameId: GameId, thread: ThreadId, text: string) {
      const next = { ...drafts.getState(), [threadKey(gameId, thread)]: text };
      if (!text) delete next[threadKey(gameId, thread)];
      drafts.setState(next, true);
    },
  };
}
