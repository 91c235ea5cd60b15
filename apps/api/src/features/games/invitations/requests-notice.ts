import { askToRefresh, type Context } from "../../../core/context";
import { noticesOfKind } from "../../notices/inbox";
import { notices } from "../../notices/schema";
import { sendNotice } from "../../notices/send";
import { invitationThat } from "../membership";
import type { GameRow } from "../schema";
import { countInvitations } from "./store";

/**
 * Keeps one notice that tells the organizer how many requests wait. A new request announces
 * it again, the game's end removes it, and any other change only corrects it.
 */
export async function tellOfRequests(
  tx: Context,
  game: GameRow,
  cause: "asked" | "settled" | "closed",
) {
  if (!game.organizerId) return;
  const count = await countInvitations(tx, game, invitationThat("awaitsApproval"));
  const content = { kind: "requests_waiting", gameTitle: game.title, count } as const;
  const earlier = noticesOfKind(game.organizerId, game.id, content.kind);
  if (cause !== "settled" || count === 0) await tx.db.delete(notices).where(earlier);
  else await tx.db.update(notices).set({ content }).where(earlier);

  if (cause === "asked") await sendNotice(tx, [game.organizerId], content, { gameId: game.id });
  else askToRefresh(tx, [game.organizerId], "notices");
}
