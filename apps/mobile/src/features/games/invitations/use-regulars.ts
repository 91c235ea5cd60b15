import type { GameId, UserId } from "@rtgo/shared";
import { useQuery } from "@tanstack/react-query";
import { useAccount } from "../../../client-context";

/** Whom to offer first: all who were invited to the game that was copied, or else the last players. */
export function useRegulars(
  gameId: GameId,
  copyOf: GameId | undefined,
): { title: string | null; userIds: UserId[] } | undefined {
  const { queries } = useAccount();
  const last = useQuery({
    ...queries.one("getLastPlayers", { params: { id: gameId } }),
    enabled: !copyOf,
  }).data;
  const copied = useQuery({
    ...queries.one("getGame", { params: { id: copyOf ?? gameId } }),
    enabled: Boolean(copyOf),
  }).data;
  if (!copyOf) return last;
  return (
    copied && { title: copied.title, userIds: copied.participants.map(({ person }) => person.id) }
  );
}
