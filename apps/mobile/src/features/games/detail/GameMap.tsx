import type { GameId } from "@rtgo/shared";
import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useAccount } from "../../../client-context";
import { Banner, LoadingState } from "../../../ui";
import { BattlefieldPreview } from "../../battlefields";

export function GameMap({ gameId }: { gameId: GameId }) {
  const { t } = useTranslation();
  const query = useQuery(
    useAccount().queries.one("getGameBattlefield", { params: { id: gameId } }),
  );
  if (query.data) {
    return query.data.battlefield && <BattlefieldPreview battlefield={query.data.battlefield} />;
  }
  if (!query.error) return <LoadingState />;
  const retry = { label: t("common.retry"), onPress: () => void query.refetch() };
  return <Banner tone="neutral" message={t("games.detail.noPreview")} action={retry} />;
}
