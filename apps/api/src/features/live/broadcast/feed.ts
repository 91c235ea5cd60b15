import { type GameId, type Player, shareRuns, type UserId } from "@rtgo/shared";
import type { Context } from "../../../core/context";
import type { Rooms } from "../../../core/sockets/server";
import { createChatOrder } from "../../chat/order";
import { readMarkersChangedSince } from "../markers";
import { readSeatChanges } from "../positions/seats";
import { readPlayer } from "../roster";
import { createFollowers } from "./followers";
import { createFrames } from "./frames";
import { readSnapshot } from "./snapshot";

export type Feed = ReturnType<typeof createFeed>;

/** Everything that this server sends about one live game. It exists while a socket follows it. */
export function createFeed(ctx: Context, rooms: Rooms, gameId: GameId, listening: Promise<void>) {
  const followers = createFollowers(rooms, gameId);
  const frames = createFrames(ctx.clock, gameId, (frame) => followers.send("position", frame));
  const chat = createChatOrder(ctx, gameId, (message) => {
    if (message.recipientId === null) followers.send("chat", message);
    else followers.sendTo([message.senderId, message.recipientId], "chat", message);
  });
  /** The players that sockets were told of, with their seats. */
  const team = new Map<UserId, number | null>();

  function note({ id, seat }: Player): number | null {
    // A read that began before the seat was given can end after it was announced.
    const known = seat ?? team.get(id) ?? null;
    team.set(id, known);
    return known;
  }

  function showPlayer(player: Player) {
    followers.send("player", { gameId, player: { ...player, seat: note(player) } });
  }

  function dropPlayer(userId: UserId) {
    if (team.delete(userId)) followers.send("player:left", { gameId, userId });
  }

  /** What commits after this is heard, and what committed before can be read. */
  const ready = async () => void (await Promise.all([listening, chat.ready]));

  const snapshot = shareRuns(async () => {
    await ready();
    const read = await readSnapshot(ctx, gameId);
    read.players.forEach(note);
    return read;
  });

  const rereadSeats = async () => frames.add(await readSeatChanges(ctx, gameId));

  return {
    rereadSeats,
    followers,
    frames,
    chat,
    ready,
    snapshot,
    showPlayer,
    dropPlayer,
    hasPlayer: (userId: UserId) => team.has(userId),

    async rereadPlayer(userId: UserId) {
      const player = await readPlayer(ctx, gameId, userId);
      if (player) showPlayer(player);
    },

    /** Sends what another server may have done since then without this one hearing of it. */
    async catchUp(since: number) {
      const before = new Map(team);
      const { players } = await snapshot();
      for (const player of players) {
        if (before.get(player.id) !== player.seat) showPlayer(player);
        before.delete(player.id);
      }
      for (const userId of before.keys()) dropPlayer(userId);
      await rereadSeats();
      const changed = await readMarkersChangedSince(ctx, gameId, since);
      for (const marker of changed) followers.send("marker", marker);
      await chat.catchUp();
    },
  };
}
