import { expectedEnd, meaningOf, type NoticeContent } from "@rtgo/shared";
import { MAIL_KINDS, type MailKind, type Occasion } from "./kinds";
import type { QueuedMail } from "./queue";
import type { Recipient } from "./recipients";

/** What one mail has to say. */
export interface News {
  subject: string;
  paragraphs: string[];
  ignoresLimit: boolean;
  pauseMs: number;
}

/** Keeps the notices that are still true, and words them. Undefined when none is. */
export function newsOf(queued: QueuedMail, recipient: Recipient, now: number): News | undefined {
  const { game, invitation } = recipient;
  const isOver = game.state === "ended" || (game.state !== "live" && expectedEnd(game) <= now);
  if (isOver) return undefined;

  const byKind = Map.groupBy(
    queued.notices.map(({ content }) => content),
    ({ kind }) => kind,
  );
  const rows = Object.entries(MAIL_KINDS) as [NoticeContent["kind"], MailKind | null][];
  const current = rows.flatMap(([kind, row]) => {
    const [first, ...rest] = byKind.get(kind) ?? [];
    // Once a game is cancelled, nothing else about it is true.
    if (!row || !first || (game.state === "cancelled") !== (kind === "game_cancelled")) return [];
    const occasion: Occasion = {
      ...recipient,
      notices: [first, ...rest],
      meaning: invitation && meaningOf(invitation),
      organizer: game.organizer?.displayName ?? "The organizer",
    };
    return row.isTrue(occasion) ? [{ kind, row, occasion }] : [];
  });
  const told = current.filter(
    ({ row }) => !current.some(({ kind }) => row.coveredBy?.includes(kind)),
  );

  const [lead] = told;
  if (!lead) return undefined;
  return {
    subject: `${lead.row.subject(lead.occasion)}: ${game.title}`,
    paragraphs: told.flatMap(({ row, occasion }) => row.paragraphs(occasion)),
    ignoresLimit: told.some(({ row, occasion }) => row.ignoresLimit?.(occasion)),
    pauseMs: Math.min(...told.map(({ row }) => row.pauseMs ?? 0)),
  };
}
