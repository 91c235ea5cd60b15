import type { AgendaEntry } from "@rtgo/client";
import { useCallback, useState } from "react";
import type { ViewToken } from "react-native";

/** A row counts once it is whole on the screen, or fills this much of it. */
const viewabilityConfig = { viewAreaCoveragePercentThreshold: 30 };

/** A list renders rows far beyond the screen. `listProps` tells which of them are on it. */
export function useCardsInView() {
  const [keys, setKeys] = useState<string[]>([]);
  const onViewableItemsChanged = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken[] }) =>
      setKeys(viewableItems.map(({ key }) => key)),
    [],
  );
  return {
    listProps: { viewabilityConfig, onViewableItemsChanged },
    isInView: ({ game }: AgendaEntry) => keys.includes(game.id),
  };
}
