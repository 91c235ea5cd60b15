import type { GameId } from "@rtgo/shared";
import { useTranslation } from "react-i18next";
import { type ScreenProps, useHeader } from "../../../navigation";
import { Loaded, Screen } from "../../../ui";
import { useGame } from "../use-game";
import { GameForm } from "./GameForm";

export function GameEditorScreen({ route, navigation }: ScreenProps<"GameEditor">) {
  const { t } = useTranslation();
  const gameId = route.params?.gameId;
  useHeader(t(gameId ? "games.detail.edit" : "games.new"));
  if (gameId) {
    return (
      <Edit
        key={gameId}
        gameId={gameId}
        onSaved={() => navigation.popTo("GameDetail", { gameId })}
      />
    );
  }
  return <GameForm onSaved={({ id }) => navigation.replace("GameDetail", { gameId: id })} />;
}

function Edit({ gameId, onSaved }: { gameId: GameId; onSaved(): void }) {
  const query = useGame(gameId);
  if (query.data) return <GameForm game={query.data} onSaved={onSaved} />;
  return (
    <Screen>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}
