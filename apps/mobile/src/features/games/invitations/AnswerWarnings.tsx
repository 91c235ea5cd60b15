import type { Game } from "@rtgo/shared";
import Ban from "lucide-react-native/icons/ban";
import { useTranslation } from "react-i18next";
import { Banner } from "../../../ui";
import { ClashWarning } from "../ClashWarning";

/** What to know before accepting. Neither stops the user. */
export function AnswerWarnings({ game }: { game: Game }) {
  const { t } = useTranslation();
  const names = game.blockedPlayers.map(({ displayName }) => displayName).join(", ");
  return (
    <>
      <ClashWarning game={game} />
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
