import { SECOND } from "@rtgo/shared";
import { useMemo, useState } from "react";
import { useStore } from "zustand";
import { useAccount } from "../../client-context";
import { useServerNow } from "../../ui";
import { createTeamReader } from "./team";

/** Everyone in the joined game, by name. */
export function useTeam() {
  const { live, userId } = useAccount();
  const byId = useStore(live.players);
  const positions = useStore(live.positions);
  const now = useServerNow(SECOND);
  const [readTeam] = useState(() => createTeamReader(userId));
  const players = useMemo(() => {
    const { compare } = new Intl.Collator();
    return Object.values(byId)
      .filter((player) => player !== undefined)
      .sort((a, b) => compare(a.displayName, b.displayName));
  }, [byId]);
  return { team: readTeam(players, positions, now), now };
}
