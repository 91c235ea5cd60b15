import { useNavigation } from "@react-navigation/native";
import { isRefusal } from "@rtgo/client";
import type { GameId } from "@rtgo/shared";
import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import { useAccount } from "../../client-context";
import { space } from "../../theme";
import { Banner } from "../../ui";

/** In place of the composer: why the user can't write. */
export function ClosedBanner({ gameId }: { gameId: GameId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { live, queries } = useAccount();
  const { data: game, error } = useQuery(queries.one("getGame", { params: { id: gameId } }));
  const ending = useStore(live.store, (now) =>
    now.phase === "over" && now.gameId === gameId ? now.why : undefined,
  );

  const look = { tone: "neutral", style: styles.banner } as const;
  if (ending === "removed" || isRefusal(error, "not_found", "invitation_removed")) {
    return <Banner {...look} message={t("chat.removed")} />;
  }
  const isOver = ending === "ended" || game?.state === "ended" || game?.state === "cancelled";
  const openGame = () => navigation.navigate("GameDetail", { gameId }, { pop: true });
  return (
    <Banner
      {...look}
      message={t(isOver ? "chat.over" : "chat.notJoined")}
      action={{ label: t("chat.openGame"), onPress: openGame }}
    />
  );
}

const styles = StyleSheet.create({ banner: { margin: space.md } });
