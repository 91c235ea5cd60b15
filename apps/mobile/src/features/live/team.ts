import {
  type Player,
  playerStatus,
  type LivePosition,
  type Presence,
  type UserId,
} from "@rtgo/shared";
import { isSameList } from "../../map";

type Placed = {
  position: LivePosition;
  presence: Presence;
  moving: boolean;
  lowBattery: boolean;
  imprecise: boolean;
};

export type Teammate = { id: UserId; player: Player; isMe: boolean } & (
  | Placed
  | { position: undefined }
);
export type PlacedTeammate = Teammate & Placed;

export const isPlaced = (teammate: Teammate): teammate is PlacedTeammate =>
  teammate.position !== undefined;

/** Joins players to their positions. A teammate, and the team, is the same object until it changes. */
export function createTeamReader(myId: UserId) {
  const known = new WeakMap<Player, Teammate>();
  let team: Teammate[] = [];

  function read(player: Player, position: LivePosition | undefined, now: number): Teammate {
    const before = known.get(player);
    const who = { id: player.id, player, isMe: player.id === myId };
    if (!position) return before && !isPlaced(before) ? before : { ...who, position };
    const { presence, moving, lowBattery, imprecise } = playerStatus(position, now);
    if (before?.position === position && before.presence === presence) return before;
    return { ...who, position, presence, moving, lowBattery, imprecise };
  }

  return (players: Player[], positions: Partial<Record<UserId, LivePosition>>, now: number) => {
    const next = players.map((player) => {
      const teammate = read(player, positions[player.id], now);
      known.set(player, teammate);
      return teammate;
    });
    if (!isSameList(next, team)) team = next;
    return team;
  };
}
