import type { Game } from "@rtgo/shared";
import { useTranslation } from "react-i18next";
import { type ScreenProps, useHeader } from "../../../navigation";
import { ForOrganizer } from "../ForOrganizer";
import { GameForm } from "./GameForm";

export function GameEditorScreen({ route, navigation }: ScreenProps<"GameEditor">) {
  const { t } = useTranslation();
  const { gameId, copyOf } = route.params ?? {};
  useHeader(t(gameId ? "games.detail.edit" : copyOf ? "games.detail.planAgain" : "games.new"));

  function openNew({ id }: Game) {
    navigation.replace("GameDetail", { gameId: id });
  }

  function inviteAgain({ id }: Game) {
    navigation.reset({
      routes: [
        { name: "Home" },
        { name: "GameDetail", params: { gameId: id } },
        { name: "InviteFriends", params: { gameId: id, copyOf } },
      ],
    });
  }

  if (gameId) {
    return (
      <ForOrganizer key={gameId} gameId={gameId}>
        {(game) => (
          <GameForm game={game} onSaved={() => navigation.popTo("GameDetail", { gameId })} />
        )}
      </ForOrganizer>
    );
  }
  if (!copyOf) return <GameForm onSaved={openNew} />;
  return (
    <ForOrganizer key={copyOf} gameId={copyOf}>
      {(game) => <GameForm copyOf={game} onSaved={inviteAgain} />}
    </ForOrganizer>
  );
}
