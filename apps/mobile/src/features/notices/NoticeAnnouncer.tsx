import { NavigationContainerRefContext } from "@react-navigation/native";
import type { Notice } from "@rtgo/shared";
import { use, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useAccount } from "../../client-context";
import { useToast } from "../../ui";
import { showsGame, useOpenNotice } from "./use-open-notice";
import { wordNotice } from "./wording";

const MAX_TOAST_TEXT = 80;

/** A whole message from the organizer would fill a small screen. */
function shortened(notice: Notice): Notice {
  if (notice.kind !== "organizer_message") return notice;
  const characters = [...notice.text.replace(/\s+/g, " ")];
  const more = characters.length > MAX_TOAST_TEXT ? "…" : "";
  return { ...notice, text: characters.slice(0, MAX_TOAST_TEXT).join("") + more };
}

export function NoticeAnnouncer() {
  const { t } = useTranslation();
  const { notices } = useAccount();
  const toast = useToast();
  const root = use(NavigationContainerRefContext);
  const open = useOpenNotice();
  useEffect(
    () =>
      notices.announceWith(([newest, ...older]) => {
        if (!newest) return;
        const first = wordNotice(shortened(newest), t);
        const count = older.length;
        const oneGame = newest.gameId && older.every(({ gameId }) => gameId === newest.gameId);
        const target = count === 0 || oneGame ? newest : undefined;
        const isOpen = target?.gameId && showsGame(root, target.gameId);
        toast({
          message: count > 0 ? t("notices.several", { first, count }) : first,
          action: isOpen ? undefined : { label: t("notices.open"), onPress: () => open(target) },
        });
      }),
    [notices, open, root, t, toast],
  );
  return null;
}
