import type { AgendaEntry } from "@rtgo/client";
import { meaningOf } from "@rtgo/shared";
import { useTranslation } from "react-i18next";
import { Chip } from "../../../ui";
import { resultOf } from "./AnswerResult";

/** For a row of the Games tab: what the user waits for, and who is coming. */
export function AnswerChips({ entry: { game, invitation } }: { entry: AgendaEntry }) {
  const { t } = useTranslation();
  const { count, toReconfirm } = game.othersGoing;
  const meaning = invitation && meaningOf(invitation);
  const own = meaning?.holdsPlace ? 1 : 0;
  const counts = {
    requests: game.requestCount,
    going: count - toReconfirm + (invitation?.needsReconfirm ? 0 : own),
    reconfirm: toReconfirm + (invitation?.needsReconfirm ? 1 : 0),
  };
  const position = invitation?.waitlistPosition ?? "";
  return (
    <>
      {invitation?.needsReconfirm && <Chip tone="warning" label={t("invitations.stillComing")} />}
      {invitation && (meaning?.awaitsPlace || meaning?.awaitsApproval) && (
        <Chip
          tone="warning"
          label={t(`invitations.result.${resultOf(invitation)}`, { position })}
        />
      )}
      {(["requests", "going", "reconfirm"] as const)
        .filter((group) => counts[group] > 0)
        .map((group) => (
          <Chip
            key={group}
            tone={group === "requests" ? "warning" : undefined}
            label={t(`invitations.roster.count.${group}`, { count: counts[group] })}
          />
        ))}
      {game.placesLeft === 0 && <Chip label={t("invitations.places.fullChip")} />}
    </>
  );
}
