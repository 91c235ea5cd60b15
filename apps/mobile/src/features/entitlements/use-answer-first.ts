import { StackActions, useNavigation } from "@react-navigation/native";
import { type GameId, meaningOf } from "@rtgo/shared";
import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useAccount } from "../../client-context";

/** Takes an invitee who follows a link to the map or the chat, and has not answered, to the question. */
export function useAnswerFirst(gameId: GameId) {
  const navigation = useNavigation();
  const { queries, invitations } = useAccount();
  const game = useQuery({
    ...queries.one("getGame", { params: { id: gameId } }),
    refetchOnMount: "always",
  });
  // A cached copy may be from before an answer given on another phone.
  const invitation = game.isFetchedAfterMount && game.isSuccess ? game.data.invitation : null;
  const mustAnswer = invitation !== null && meaningOf(invitations.shown(invitation)).awaitsAnswer;
  useEffect(() => {
    if (mustAnswer) navigation.dispatch(StackActions.popTo("GameDetail", { gameId }));
  }, [gameId, mustAnswer, navigation]);
}
