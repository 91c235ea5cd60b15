import { useNavigation } from "@react-navigation/native";
import { type Game, phaseOf } from "@rtgo/shared";
import { useTranslation } from "react-i18next";
import { Button, ButtonRow } from "../../../ui";
import { useEndGame } from "../../live";
import { isBeforeItsDay } from "../game-time";
import { InviteButton } from "../invitations/InviteButton";
import { JoinButton } from "../JoinButton";
import { useMayJoin } from "../use-may-join";
import { StartButton } from "./StartButton";

export function OrganizerFooter({ game, now }: { game: Game; now: number }) {
  const { t } = useTranslation();
  const endGame = useEndGame(game.id);
  const navigation = useNavigation();
  const mayJoin = useMayJoin(game, now);

  const phase = phaseOf(game, now);
  if (phase === "ended" || phase === "cancelled") {
    const planAgain = () => navigation.navigate("GameEditor", { copyOf: game.id });
    return <Button label={t("games.detail.planAgain")} onPress={planAgain} />;
  }
  if (game.state === "live") {
    return (
      <ButtonRow>
        <JoinButton game={game} />
        <Button label={t("live.end.action")} variant="secondary" onPress={endGame} />
      </ButtonRow>
    );
  }
  if (mayJoin) {
    return (
      <ButtonRow>
        <JoinButton game={game} />
        <StartButton game={game} variant="secondary" />
      </ButtonRow>
    );
  }
  if (!isBeforeItsDay(game, now)) return <StartButton game={game} variant="primary" />;
  return (
    <ButtonRow>
      <InviteButton gameId={game.id} />
      <StartButton game={game} variant="secondary" />
    </ButtonRow>
  );
}
