import { useNavigation } from "@react-navigation/native";
import { mayGetNoPlace } from "@rtgo/client";
import type { Game } from "@rtgo/shared";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useAccount } from "../../client-context";
import { useToast } from "../../ui";
import { useGate } from "../entitlements";

/** The server admits only those who accepted, so an acceptance that still waits is sent first. */
export function useJoin(game: Game) {
  const { id: gameId, invitation } = game;
  const { t } = useTranslation();
  const { invitations } = useAccount();
  const gate = useGate();
  const navigation = useNavigation();
  const toast = useToast();
  const delivery = useMutation({ mutationFn: () => invitations.deliver(gameId) });

  async function join() {
    if (invitation && !invitations.isConfirmedPlayer(invitation)) {
      const outcome = await delivery.mutateAsync();
      if (outcome === "waiting") {
        toast({
          message: t(`invitations.${mayGetNoPlace(game) ? "placeNeedsSignal" : "joinNeedsSignal"}`),
        });
      }
      if (!invitations.isConfirmedPlayer(invitation)) return;
    }
    await gate({ to: "join", gameId }, () => navigation.navigate("LiveMap", { gameId }));
  }
  return { join, sending: delivery.isPending };
}
