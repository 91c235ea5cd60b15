import { useNavigation } from "@react-navigation/native";
import type { GameId } from "@rtgo/shared";
import { useGate } from "../entitlements";

export function useJoin(gameId: GameId): () => Promise<void> {
  const gate = useGate();
  const navigation = useNavigation();
  return () => gate({ to: "join", gameId }, () => navigation.navigate("LiveMap", { gameId }));
}
