import { type GameId, LIMITS, type Notice, SECOND } from "@rtgo/shared";
import { z } from "zod";
import type { AccountScope } from "../account/scope";
import { createThrottle } from "../common/throttle";
import type { Notifier } from "./notifier";

type Announce = (notices: Notice[]) => void;

/** The server sums up each of these for a game in one notice, so a new one replaces the last. */
const SUMMARIES: Notice["kind"][] = ["answers", "requests_waiting"];

const replaces = (newer: Notice, older: Notice) =>
  newer.id === older.id ||
  (SUMMARIES.includes(newer.kind) && older.kind === newer.kind && newer.gameId === older.gameId);

/** Announces each notice once, while the app is on screen, and keeps the list of them current. */
export function createNotices(scope: AccountScope, notifier: Notifier) {
  const { api, clock, device, queries, queryClient, report } = scope;
  // The server keeps this too, but the call that tells it can be lost.
  const shownIds = scope.keptStore("notices/shown", z.array(z.string()), []);
  let held: Notice[] = [];
  let announce: Announce | null = null;

  function markShown(notices: Notice[]) {
    if (notices.length === 0) return;
    const ids = notices.map(({ id }) => id);
    const kept = [...new Set([...shownIds.getState(), ...ids])];
    shownIds.setState(kept.slice(-LIMITS.maxPageItems), true);
    api.markNoticesShown({ body: { ids } }).catch(report);
  }

  function announceHeld() {
    if (!announce || held.length === 0 || !device.foreground.current()) return;
    const due = held;
    held = [];
    announce(due);
    markShown(due);
  }

  // A large game's answers come faster than anyone reads.
  const arrivals = createThrottle(clock, SECOND, () => {
    void queries.invalidate("listNotices");
    announceHeld();
  });

  /** The signal may be gone before the list is fetched again. */
  function addToInbox(arrived: Notice[]) {
    queryClient.setQueryData(queries.paged("listNotices").queryKey, (inbox) => {
      const [first, ...rest] = inbox?.pages ?? [];
      if (!inbox || !first) return undefined;
      const known = new Set(inbox.pages.flatMap(({ items }) => items.map(({ id }) => id)));
      const newest = first.items[0]?.createdAt ?? "";
      const fresh = arrived.filter(
        ({ id, kind, createdAt }) =>
          !known.has(id) && createdAt >= newest && !SUMMARIES.includes(kind),
      );
      if (fresh.length === 0) return undefined;
      const items = [...fresh.reverse(), ...first.items];
      const unreadCount = first.unreadCount + fresh.length;
      return { ...inbox, pages: [{ ...first, items, unreadCount }, ...rest] };
    });
  }

  function receive(notices: Notice[]) {
    addToInbox(notices);
    const shown = new Set(shownIds.getState());
    markShown(notices.filter(({ id }) => shown.has(id)));
    for (const notice of notices.filter(({ id }) => !shown.has(id))) {
      held = [notice, ...held.filter((older) => !replaces(notice, older))];
    }
    held = held.slice(0, LIMITS.maxPageItems);
    arrivals.request();
  }

  scope.onDispose(arrivals.stop);
  scope.onDispose(notifier.onMessage(receive));
  scope.onDispose(device.foreground.onChange(announceHeld));
  notifier.register().catch(report);

  return {
    /** `show` is given what has not been shown yet, newest first. Until one is set, they wait. */
    announceWith(show: Announce) {
      announce = show;
      announceHeld();
      return () => void (announce = null);
    },
    /** All of them, or those about one game. */
    async markRead(gameId?: GameId) {
      await api.markNoticesRead({ body: { gameId } });
      await queries.invalidate("listNotices");
    },
  };
}
