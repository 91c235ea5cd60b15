import type { ThreadId } from "@rtgo/client";
import type { GameId, Person } from "@rtgo/shared";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useAccount } from "../../client-context";

/** Whether the user is in this live game, who else is, and what each thread is called. */
export function usePlayers(gameId: GameId) {
  const { t } = useTranslation();
  const { chat, live, userId } = useAccount();
  const phase = useStore(live.store, (game) => (game.gameId === gameId ? game.phase : "idle"));
  const team = useStore(live.players);
  const threads = useStore(chat.history(gameId).store, (state) => state.threads);
  const others: Person[] =
    phase === "live" ? Object.values(team).flatMap((p) => (p && p.id !== userId ? [p] : [])) : [];

  function nameOf(thread: ThreadId): string {
    if (thread === "public") return t("chat.public");
    const named = threads[thread]?.flatMap(({ sender, recipient }) => [sender, recipient]);
    const person = team[thread] ?? named?.find((each) => each?.id === thread);
    return person?.displayName ?? t("chat.unknownPlayer");
  }

  return { phase, others, nameOf };
}
