import { clashesWith } from "@rtgo/client";
import type { Game } from "@rtgo/shared";
import Ban from "lucide-react-native/icons/ban";
import { useTranslation } from "react-i18next";
import { Banner } from "../../../ui";
import { formatSpan } from "../game-time";
import { useAgenda } from "../use-agenda";

/** What to know before accepting. Neither stops the user. */
export function AnswerWarnings({ game }: { game: Game }) {
  const { t } = useTranslation();
  const [other, ...more] = clashesWith(game, useAgenda().agenda);
  const names = game.blockedPlayers.map(({ displayName }) => displayName).join(", ");
  const andMore = more.length > 0 ? `, ${t("invitations.clash.more", { count: more.length })}` : "";
  return (
    <>
      {other && (
        <Banner
          tone="warning"
          title={t("invitations.clash.title", { title: other.title })}
          message={formatSpan(other) + andMore}
        />
      )}
      {game.blockedPlayers.length > 0 && (
        <Banner
          tone="warning"
          icon={Ban}
          title={t("invitations.blocked.title")}
          message={t("invitations.blocked.message", { names })}
        />
      )}
    </>
  );
}
