import { MINUTE, phaseOf } from "@rtgo/shared";
import { useTranslation } from "react-i18next";
import { useAccount } from "../../../client-context";
import { formatDayTime, formatRelative } from "../../../format";
import { useConfirm } from "../../../ui";
import type { Draft } from "./draft";

/** A game for "now" takes a while to type. */
const GRACE_MS = 10 * MINUTE;

/** Resolves to whether the start may be saved, and asks if it has passed. */
export function useConfirmPastStart() {
  const { t } = useTranslation();
  const { clock } = useAccount();
  const confirm = useConfirm();
  return async ({ startAt, endAt }: Draft): Promise<boolean> => {
    const now = clock.now();
    if (Date.parse(startAt) > now - GRACE_MS) return true;
    const phase = phaseOf({ startAt, endAt, state: "planned", liveStartedAt: null }, now);
    return confirm({
      title: t("games.pastStart.title"),
      message: t(`games.pastStart.${phase === "planned" ? "message" : "lapsed"}`, {
        when: formatDayTime(startAt, now),
        ago: formatRelative(startAt, now),
      }),
      confirmLabel: t("games.pastStart.confirm"),
      cancelLabel: t("games.pastStart.change"),
    });
  };
}
