import type {
  ChatMessage,
  GameId,
  GameState,
  LiveMarker,
  Player,
  SeatPosition,
  ServerPayloads,
  UserId,
} from "@rtgo/shared";
import type { Logger } from "pino";
import type { Db } from "./db/open";

type Personal = "notice" | "refresh" | "entitlement:stopped";

/** What the map shows of one seat, after a change. */
export interface SeatChange {
  gameId: GameId;
  version: number;
  position: SeatPosition;
}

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
  grantToAllChanged: Record<string, never>;
  profileChanged: { userId: UserId };
  sessionsEnded: { userId: UserId; sessionIds: string[] };
  accountDeleted: { userId: UserId };
  playerSeated: { gameId: GameId; player: Player };
  /** Another of the player's phones now shares their position. */
  sharingPhoneChanged: { gameId: GameId; userId: UserId };
  seatsChanged: { gameId: GameId; changes: SeatChange[] };
  markerChanged: LiveMarker;
  messageSent: ChatMessage;
  /** A server has begun to follow a game whose `seatsChanged` the relay had been sending to nobody. */
  seatsMissed: { gameId: GameId };
  /** The relay tells its own server that events from `since` on may not have reached it. */
  eventsMissed: { since: number };
}

export type Topic = keyof BusEvents;
export type BusEvent = { [T in Topic]: { topic: T; payload: BusEvents[T] } }[Topic];
export type Publish = <T extends Topic>(topic: T, payload: BusEvents[T]) => void;
type Listener<T extends Topic> = (payload: BusEvents[T]) => void | Promise<void>;

/** Ties events to an open transaction. Call what it answers once that has committed. */
export type PublishWithCommit = (tx: Db, events: BusEvent[]) => Promise<() => void>;

/** The game of an event that only the servers which follow that game need to hear. */
export function gameOf(event: BusEvent): GameId | undefined {
  switch (event.topic) {
    case "playerSeated":
    case "seatsChanged":
    case "seatsMissed":
    case "markerChanged":
    case "messageSent":
      return event.payload.gameId;
    default:
      return undefined;
  }
}

export interface GameFollowing {
  /** Settles once this server hears the game's events from the others. */
  follow(gameId: GameId): Promise<void>;
  unfollow(gameId: GameId): void;
}

/** The way to the other servers. */
export interface Relay extends GameFollowing {
  send(event: BusEvent): void;
  isUpToDate: Bus["isUpToDate"];
  /** Every server is told if the transaction commits, this one too, even if the reply is lost. */
  sendWithCommit: PublishWithCommit;
}

export interface Bus extends GameFollowing {
  /** Tells this server's listeners at once, and the other servers' through the relay. */
  publish: Publish;
  publishWithCommit: PublishWithCommit;
  /** Whether this server has heard all but the last two seconds. If not, what it keeps may be wrong. */
  isUpToDate(): boolean | Promise<boolean>;
  /** Tells this server's listeners alone. */
  deliver(event: BusEvent): void;
  subscribe<T extends Topic>(topic: T, listener: Listener<T>): void;
  relayThrough(relay: Relay): void;
}

export function createBus(log: Logger): Bus {
  const listeners: { [T in Topic]?: Listener<T>[] } = {};
  let relay: Relay | undefined;

  function deliver<T extends Topic>({ topic, payload }: { topic: T; payload: BusEvents[T] }) {
    for (const listener of listeners[topic] ?? []) {
      Promise.try(listener, payload).catch((err) => log.error({ err, topic }, "listener failed"));
    }
  }

  return {
    deliver,
    publish(topic, payload) {
      deliver({ topic, payload });
      relay?.send({ topic, payload } as BusEvent);
    },
    publishWithCommit: async (tx, events) =>
      relay ? relay.sendWithCommit(tx, events) : () => events.forEach(deliver),
    isUpToDate: () => relay?.isUpToDate() ?? true,
    follow: async (gameId) => relay?.follow(gameId),
    unfollow: (gameId) => relay?.unfollow(gameId),
    subscribe<T extends Topic>(topic: T, listener: Listener<T>) {
      const known: Listener<T>[] = (listeners[topic] ??= []);
      known.push(listener);
    },
    relayThrough(next) {
      relay = next;
    },
  };
}
