import type {
  ChatMessage,
  GameId,
  GameState,
  LiveMarker,
  Player,
  ServerPayloads,
  UserId,
} from "@rtgo/shared";
import type { Logger } from "pino";
import type { SeatChange } from "./live/seats";

type Personal = "notice" | "refresh" | "entitlement:stopped";

/** What one feature tells the others, on every server. Payloads are plain JSON. */
export interface BusEvents {
  /** Send a free event to every socket of these users. */
  toUsers: {
    [E in Personal]: { userIds: UserId[]; event: E; payload: ServerPayloads[E] };
  }[Personal];
  /** `userIds` are the organizer and everyone who can see the game. */
  gameStateChanged: { gameId: GameId; state: GameState; userIds: UserId[] };
  /** Someone's invitation became, or stopped being, accepted. */
  membershipChanged: { gameId: GameId; userId: UserId; member: boolean };
  entitlementChanged: { userId: UserId };
  profileChanged: { userId: UserId };
  sessionsEnded: { userId: UserId; sessionIds: string[] };
  accountDeleted: { userId: UserId };
  playerSeated: { gameId: GameId; player: Player };
  /** Another of the player's phones now shares their position. */
  sharingPhoneChanged: { gameId: GameId; userId: UserId };
  seatsChanged: SeatChange[];
  markerChanged: LiveMarker;
  messageSent: ChatMessage;
  /** The relay tells its own server whether it can hear the others. */
  relayChanged: { listening: boolean };
  /** The relay tells its own server that events from `since` on may not have reached it. */
  eventsMissed: { since: number };
}

export type Topic = keyof BusEvents;
export type Publish = <T extends Topic>(topic: T, payload: BusEvents[T]) => void;
type Listener<T extends Topic> = (payload: BusEvents[T]) => void | Promise<void>;

export interface Bus {
  /** Tells this server's listeners at once, and the other servers' through the relay. */
  publish: Publish;
  /** Tells this server's listeners of an event that another server published. */
  deliver: Publish;
  subscribe<T extends Topic>(topic: T, listener: Listener<T>): void;
  relayThrough(relay: Publish): void;
}

export function createBus(log: Logger): Bus {
  const listeners: { [T in Topic]?: Listener<T>[] } = {};
  let relay: Publish | undefined;

  const deliver: Publish = (topic, payload) => {
    for (const listener of listeners[topic] ?? []) {
      Promise.try(listener, payload).catch((err) => log.error({ err, topic }, "listener failed"));
    }
  };

  return {
    deliver,
    publish(topic, payload) {
      deliver(topic, payload);
      relay?.(topic, payload);
    },
    subscribe<T extends Topic>(topic: T, listener: Listener<T>) {
      const known: Listener<T>[] = (listeners[topic] ??= []);
      known.push(listener);
    },
    relayThrough(next) {
      relay = next;
    },
  };
}
