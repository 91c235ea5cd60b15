import { isRefusal } from "@rtgo/client";
import { meaningOf } from "@rtgo/shared";
import Ban from "lucide-react-native/icons/ban";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { type ScreenProps, useHeader } from "../../../navigation";
import { EmptyState, Loaded, Screen } from "../../../ui";
import { useReadNoticesAbout } from "../../notices/use-read-notices";
import { useMarkSeen } from "../invitations/use-mark-seen";
import { RequestPage } from "../links/RequestPage";
import { useLinkRequest } from "../links/use-link-request";
import { useToEntry } from "../use-agenda";
import { useKnownGame } from "../use-game";
import { GamePage } from "./GamePage";
import { OrganizerButtons } from "./OrganizerButtons";

export function GameDetailScreen({ route, navigation }: ScreenProps<"GameDetail">) {
  const { t } = useTranslation();
  const { gameId } = route.params;
  const { query, game: known } = useKnownGame(gameId);
  const gone = isRefusal(query.error, "not_found", "invalid_input") ? query.error : null;
  const toEntry = useToEntry();
  const entry = useMemo(() => known && toEntry(known), [known, toEntry]);
  const isWithdrawn =
    gone?.body.reason === "invitation_removed" ||
    Boolean(entry?.invitation && !meaningOf(entry.invitation).seesGame);
  const game = gone || isWithdrawn ? undefined : entry?.game;
  const asked = useLinkRequest(gameId, gone?.body.reason === "not_approved");

  const buttons = useMemo(
    () => game && !game.invitation && <OrganizerButtons game={game} />,
    [game],
  );
  useHeader(t("games.detail.title"), buttons);
  useMarkSeen(game?.invitation);
  useReadNoticesAbout(gameId);

  // A link to another game changes this screen's parameters, and must start afresh.
  if (game && entry) return <GamePage key={gameId} entry={entry} rosterFailed={query.isError} />;
  const isShutOut = isWithdrawn || (gone && gone.body.reason !== "not_approved");
  if (asked.request && !isShutOut) return <RequestPage request={asked.request} />;
  const why = isWithdrawn ? "withdrawn" : "missing";
  return (
    <Screen>
      {isShutOut || (gone && isRefusal(asked.query.error, "not_found")) ? (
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
        <Loaded<unknown> query={gone ? asked.query : query}>{() => null}</Loaded>
      )}
    </Screen>
  );
}
