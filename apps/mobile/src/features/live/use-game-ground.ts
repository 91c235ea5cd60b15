import type { BattlefieldFeature, GameId } from "@rtgo/shared";
import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { useAccount } from "../../client-context";
import { battlefieldExtent } from "../battlefields";

const NO_FEATURES: BattlefieldFeature[] = [];

/** The game's copy of its battlefield. The map works without it, until it has been fetched. */
export function useGameGround(id: GameId) {
  const battlefield = useQuery(useAccount().queries.one("getGameBattlefield", { params: { id } }))
    .data?.battlefield;
  return {
    features: battlefield?.features ?? NO_FEATURES,
    ground: useMemo(() => (battlefield ? battlefieldExtent(battlefield) : []), [battlefield]),
  };
}
