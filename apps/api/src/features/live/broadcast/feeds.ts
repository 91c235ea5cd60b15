import type { GameId, UserId } from "@rtgo/shared";
import type { GameFollowing } from "../../../core/bus";
import type { Context } from "../../../core/context";
import type { Rooms } from "../../../core/sockets/server";
import type { PlayerSocket } from "../../../core/sockets/types";
import { createFeed, type Feed } from "./feed";

export type Feeds = ReturnType<typeof createFeeds>;

interface Following<Read> {
  chatOnly?: boolean;
  /** What the ack waits for. The feed's events come after it. */
  read(feed: Feed): Promise<Read>;
  /** Throws if access ended during the read. */
  confirm(): Promise<unknown>;
}

/** The feeds of the games that this server's sockets follow. */
export function createFeeds(ctx: Context, rooms: Rooms, bus: GameFollowing) {
  const feeds = new Map<GameId, Feed>();

  function unfollow(socket: PlayerSocket, gameId: GameId) {
    socket.data.gameIds.delete(gameId);
    const feed = feeds.get(gameId);
    feed?.followers.remove(socket);
    if (!feed?.followers.isEmpty()) return;
    feed.frames.stop();
    feeds.delete(gameId);
    bus.unfollow(gameId);
  }

  /** Takes a user's sockets off a game, or everyone's, and returns them. */
  function evict(gameId: GameId, userId?: UserId): PlayerSocket[] {
    const followers = feeds.get(gameId)?.followers;
    const sockets = (userId ? followers?.socketsOf(userId) : followers?.all()) ?? [];
    for (const socket of sockets) unfollow(socket, gameId);
    return sockets;
  }

  /** Starts a socket's feed, or changes what it carries. */
  async function follow<Read>(
    socket: PlayerSocket,
    gameId: GameId,
    { chatOnly = false, read, confirm }: Following<Read>,
  ): Promise<Read> {
    const feed = feeds.get(gameId) ?? createFeed(ctx, rooms, gameId, bus.follow(gameId));
    feeds.set(gameId, feed);
    socket.data.gameIds.add(gameId);
    feed.followers.add(socket, { chatOnly });
    feed.followers.hold(socket, "joining");
    try {
      const result = await read(feed);
      await confirm();
      if (socket.disconnected) unfollow(socket, gameId);
      // After the ack, so that the snapshot overwrites nothing newer.
      setImmediate(() => feed.followers.release(socket, "joining"));
      return result;
    } catch (error) {
      unfollow(socket, gameId);
      throw error;
    }
  }

  /** Runs work that a feed's sockets depend on. If it fails they reconnect, and start afresh. */
  async function keepUp(feed: Feed, work: Promise<void>) {
    await work.catch((err) => {
      ctx.log.warn({ err }, "a game's feed failed");
      for (const socket of feed.followers.all()) socket.conn.close();
    });
  }

  return {
    follow,
    unfollow,
    evict,
    keepUp,
    of: (gameId: GameId) => feeds.get(gameId),
    all: () => [...feeds.values()],
  };
}
