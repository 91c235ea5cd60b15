import {
  decodePositionFrame,
  type GameId,
  gameTagOf,
  livePositionSchema,
  type LiveSnapshot,
  MINUTE,
  type Player,
  playerSchema,
  type LivePosition,
  positionSchema,
  SECOND,
  toLivePosition,
  type UserId,
} from "@rtgo/shared";
import { z } from "zod";
import { createStore } from "zustand/vanilla";
import type { AccountScope } from "../account/scope";

/** An entry keeps its identity until that player changes, so a view can select just one. */
type ByUser<T> = Readonly<Partial<Record<UserId, T>>>;

const POSITIONS_RECORD = "live/positions";
const SAVE_INTERVAL_MS = 30 * SECOND;

/** Release 1.0.0 stored the times as text. */
const storedSchema = z.union([livePositionSchema, positionSchema.transform(toLivePosition)]);

const without = <T>(entries: ByUser<T>, userId: UserId): ByUser<T> =>
  Object.fromEntries(Object.entries(entries).filter(([id]) => id !== userId));

/** Who is in the game, and where. It is stored, so that the map opens with no signal. */
export function createTeam({ records, clock, keptStore, device, onDispose }: AccountScope) {
  const players = keptStore<ByUser<Player>>("live/players", z.record(z.string(), playerSchema), {});
  const positions = createStore<ByUser<LivePosition>>(
    () => records.read(POSITIONS_RECORD, z.record(z.string(), storedSchema)) ?? {},
  );
  let savedAt = -Infinity;

  function save() {
    savedAt = clock.elapsed();
    void records.write(POSITIONS_RECORD, positions.getState());
  }
  onDispose(device.foreground.onChange((onScreen) => onScreen || save()));

  function move(incoming: LivePosition[]) {
    const changed: Record<string, LivePosition> = {};
    // A fix that a wrong clock put in the future must not pin its marker.
    const believableUntil = clock.now() + MINUTE;
    for (const position of incoming) {
      const shown = changed[position.userId] ?? positions.getState()[position.userId];
      const shownAt = shown?.recordedAt ?? 0;
      const isOlder = position.recordedAt < shownAt && shownAt < believableUntil;
      if (!isOlder || !position.sharing) changed[position.userId] = position;
    }
    positions.setState(changed);
    if (clock.elapsed() - savedAt >= SAVE_INTERVAL_MS) save();
  }

  let seats = new Map<number | null, UserId>();
  const indexSeats = () =>
    (seats = new Map(
      Object.values(players.getState()).flatMap((p) => (p ? [[p.seat, p.id]] : [])),
    ));
  players.subscribe(indexSeats);
  indexSeats();

  return {
    /** The frame's positions, unless it belongs to another game. */
    readFrame(gameId: GameId, text: string) {
      const frame = decodePositionFrame(text);
      const seated = frame.gameTag === gameTagOf(gameId) ? frame.positions : [];
      return seated.flatMap(({ seat, ...position }): LivePosition[] => {
        const userId = seats.get(seat);
        return userId ? [{ ...position, userId, gameId }] : [];
      });
    },
    players,
    positions,
    move,
    add: (player: Player) => players.setState({ [player.id]: player }),
    remove(userId: UserId) {
      players.setState(without(players.getState(), userId), true);
      positions.setState(without(positions.getState(), userId), true);
      save();
    },
    reset(snapshot: Pick<LiveSnapshot, "players" | "positions" | "leftOut">) {
      if (snapshot.leftOut?.includes("team")) return;
      players.setState(Object.fromEntries(snapshot.players.map((each) => [each.id, each])), true);
      positions.setState(
        Object.fromEntries(snapshot.positions.map((each) => [each.userId, toLivePosition(each)])),
        true,
      );
      save();
    },
  };
}
