import { clashesWith } from "@rtgo/client";
import type { Game } from "@rtgo/shared";
import { useTranslation } from "react-i18next";
import { Banner, useServerNow } from "../../ui";
import { formatSpan } from "./game-time";
import { useAgenda } from "./use-agenda";

export function ClashWarning({ game }: { game: Game }) {
  const { t } = useTranslation();
  const [other, ...more] = clashesWith(game, useAgenda().agenda, useServerNow());
  if (!other) return null;
  const when = other.state === "live" ? t("games.sections.live") : formatSpan(other);
  const andMore = more.length > 0 ? `, ${t("invitations.clash.more", { count: more.length })}` : "";
  return (
    <Banner
      tone="warning"
      title={t("invitations.clash.title", { title: other.title })}
      message={when + andMore}
    />
  );
}
