import { isRefusal } from "@rtgo/client";
import type { Game, GameDetail, GameId } from "@rtgo/shared";
import Ban from "lucide-react-native/icons/ban";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useAccount } from "../../../client-context";
import { type ScreenProps, useHeader } from "../../../navigation";
import { EmptyState, Loaded, Screen } from "../../../ui";
import { useMarkSeen } from "../../invitations/use-mark-seen";
import { useReadNoticesAbout } from "../../notices/use-read-notices";
import { gameList, useToEntry } from "../use-agenda";
import { useGame } from "../use-game";
import { GamePage } from "./GamePage";
import { OrganizerButtons } from "./OrganizerButtons";

/** The lists hold all but the players, so a game opens at once, and with no signal. */
function useListedGame(id: GameId): Game | undefined {
  const account = useAccount();
  return (["open", "past"] as const)
    .flatMap(
      (view) => account.queryClient.getQueryData(gameList(account, view).queryKey)?.pages ?? [],
    )
    .flatMap((page) => page.items)
    .find((game) => game.id === id);
}

export function GameDetailScreen({ route, navigation }: ScreenProps<"GameDetail">) {
  const { t } = useTranslation();
  const { gameId } = route.params;
  const query = useGame(gameId);
  const listed = useListedGame(gameId);
  const gone = isRefusal(query.error, "not_found", "invalid_input") ? query.error : null;
  const game: (Game & Partial<GameDetail>) | undefined = gone ? undefined : (query.data ?? listed);
  const toEntry = useToEntry();

  const buttons = useMemo(
    () => game && !game.invitation && <OrganizerButtons game={game} />,
    [game],
  );
  useHeader(t("games.detail.title"), buttons);
  useMarkSeen(game?.invitation);
  useReadNoticesAbout(gameId);

  if (game) return <GamePage entry={toEntry(game)} rosterFailed={query.isError} />;
  const why = gone?.body.reason === "invitation_removed" ? "withdrawn" : "missing";
  return (
    <Screen>
      {gone ? (
        <EmptyState
          icon={Ban}
          title={t(`games.outcome.${why}.title`)}
          message={t(`games.outcome.${why}.message`)}
          action={{
            label: t("games.detail.backToGames"),
            onPress: () => navigation.popTo("Home", { screen: "Games" }),
          }}
        />
      ) : (
        <Loaded query={query}>{() => null}</Loaded>
      )}
    </Screen>
  );
}
