import { type ChatMessage, chatMessageSchema, type GameId } from "@rtgo/shared";
import { z } from "zod";
import type { Records } from "../storage/records";
import { allMessages, newestFirst, type Threads } from "./threads";

const PREFIX = "chat/history/";
const KEPT_GAMES = 3;
/** Of the public channel, and again of all private threads together. */
const KEPT_MESSAGES = 100;

const cachedSchema = z.array(chatMessageSchema);

/** The newest messages of the last few games, to read at a cold start with no signal. */
export function createHistoryCache(records: Records) {
  const read = (name: string): ChatMessage[] => records.read(name, cachedSchema) ?? [];

  function makeRoom() {
    const games = records.names(PREFIX).map((name) => ({ name, at: read(name)[0]?.sentAt ?? "" }));
    games.sort((a, b) => b.at.localeCompare(a.at));
    for (const { name } of games.slice(KEPT_GAMES - 1)) void records.remove(name);
  }

  return {
    read: (gameId: GameId) => read(PREFIX + gameId),
    write(gameId: GameId, { public: channel = [], ...privateThreads }: Threads) {
      const kept = [
        ...channel.slice(0, KEPT_MESSAGES),
        ...allMessages(privateThreads).sort(newestFirst).slice(0, KEPT_MESSAGES),
      ];
      if (kept.length === 0) return void records.remove(PREFIX + gameId);
      if (records.sizeOf(PREFIX + gameId) === 0) makeRoom();
      void records.write(PREFIX + gameId, kept.sort(newestFirst));
    },
    clear() {
      for (const name of records.names(PREFIX)) void records.remove(name);
    },
  };
}
