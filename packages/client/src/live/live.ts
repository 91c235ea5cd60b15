import { autoEndOf, type GameId, type LiveSnapshot, Refusal } from "@rtgo/shared";
import type { AccountScope } from "../account/scope";
import { createHooks } from "../common/hooks";
import { isRefusal } from "../common/failures";
import { createFeed } from "./feed";
import { createJoining, type Kept } from "./joining";
import { createMarkers } from "./markers";
import { createOwnPlace } from "./own-place";
import { createSharing } from "./sharing";
import { createSharingChoices } from "./sharing-choices";
import {
  followsGame,
  IDLE,
  interruptionOf,
  isJoined,
  type LiveEvent,
  liveStateSchema,
  type LiveState,
  nextState,
} from "./state";
import { createTeam } from "./team";

export type Live = ReturnType<typeof createLive>;

const playedIn = (state: LiveState) => (state.phase === "live" ? state.gameId : null);
const sharedWith = (state: LiveState) =>
  state.phase === "live" && state.wantsSharing ? state.gameId : null;
const autoEndAt = (state: LiveState) =>
  state.phase === "waiting" ? state.until : autoEndOf(isJoined(state) ? state.liveStartedAt : null);

/** The one game that this phone has joined. It goes on with no screen, and after a cold start. */
export function createLive(scope: AccountScope, kept: Kept) {
  const { clock, connection, device, report, userId } = scope;
  const store = scope.keptStore("live/game", liveStateSchema, IDLE);
  const state = store.getState;
  const { wantsSharing, rememberSharing } = createSharingChoices(scope);
  const joined = createHooks<[GameId]>(report);
  const team = createTeam(scope);
  const markers = createMarkers(scope, () => playedIn(state()));
  const sharing = createSharing(scope, {
    target: () => sharedWith(state()),
    onOwnPosition: (position) => team.move([position]),
    onRefused: (gameId, refusal) => handleRefusal(gameId, refusal) || report(refusal),
    onOtherPhone(gameId) {
      if (gameId !== sharedWith(state())) return;
      dispatch({ type: "sharingChosen", on: false });
      // The player's pin goes back to where the team sees it.
      void feed.sync();
    },
  });
  const feed = createFeed(scope, {
    target: () => (followsGame(state()) && !hasWaitedTooLong() ? state().gameId : null),
    isSharing: () => sharing.store.getState().on,
    onSnapshot: enterGame,
    onSubscribed: (gameId) => void joined.run(gameId),
    handleRefusal,
  });
  const joining = createJoining(scope, {
    ...feed,
    kept,
    handleRefusal,
    wantsSharing,
    onOpened(event, players) {
      if (playedIn(state()) === event.gameId) return;
      stopSharingBy(event);
      for (const player of players) team.add(player);
      void askPermissionOnce();
    },
  });
  const hasWaitedTooLong = () => state().phase === "waiting" && clock.now() >= autoEndAt(state());
  let applied = Promise.resolve();
  let cancelAutoEnd = () => {};
  let latestChoice = 0;
  let isAsking = false;
  let disposed = false;

  function forgetTeam() {
    team.reset({ players: [], positions: [] });
    markers.reset([]);
  }

  function dispatch(event: LiveEvent) {
    const before = state();
    const after = nextState(before, event);
    if (after === before || disposed) return;
    store.setState(after, true);
    joining.note(after);

    const left = playedIn(before);
    if (left && left !== playedIn(after)) {
      forgetTeam();
      feed.unsubscribe(left);
    }
    if (after.phase === "over") void scope.queries.invalidateTopic("games");
    applied = sharing.update();
    watchAutoEnd();
  }

  /** Tells the team too, which `dispatch` alone doesn't: the server knows of its own stops. */
  function stopSharingBy(event: LiveEvent) {
    const gameId = sharedWith(state());
    dispatch(event);
    if (gameId && gameId !== sharedWith(state())) sharing.pause(gameId);
  }

  function enterGame(gameId: GameId, snapshot: LiveSnapshot) {
    const { organizerId, liveStartedAt } = snapshot;
    const about = { gameId, organizerId, liveStartedAt, wantsSharing: wantsSharing(gameId) };
    stopSharingBy({ type: "joined", ...about });
    team.reset(snapshot);
    if (!snapshot.leftOut?.includes("markers")) markers.reset(snapshot.markers);
    const own = sharing.ownPosition();
    if (own) team.move([own]);
  }

  function handleRefusal(gameId: GameId, error: unknown) {
    const isEarly = isRefusal(error, "game_not_live") && state().phase === "waiting";
    if (isEarly) return true;
    const type = error instanceof Refusal && interruptionOf(error);
    // The refusal may be older than an acceptance, and the server may have taken fixes since.
    if (type === "removed") stopSharingBy({ type, gameId });
    else if (type) dispatch({ type, gameId });
    return Boolean(type);
  }

  // The server is asked first, since it may be the phone's clock that is wrong.
  async function endIfOverdue() {
    if (hasWaitedTooLong()) return dispatch({ type: "left" });
    const isOverdue = () => clock.now() >= autoEndAt(state());
    if (isOverdue()) await feed.sync();
    const { gameId } = state();
    if (gameId && isOverdue()) dispatch({ type: "ended", gameId });
    else watchAutoEnd();
  }

  function watchAutoEnd() {
    cancelAutoEnd();
    if (!followsGame(state()) || disposed) return;
    cancelAutoEnd = clock.after(autoEndAt(state()) - clock.now(), () => void endIfOverdue());
  }

  async function askPermission() {
    await device.location.askForeground();
    await sharing.update();
  }

  /** The map opens behind the system's question. */
  async function askPermissionOnce() {
    await applied;
    const needsPlace = sharedWith(state()) || state().phase === "waiting";
    if (isAsking || !needsPlace || sharing.store.getState().permission?.foreground !== "unasked")
      return;
    isAsking = true;
    askPermission()
      .catch(report)
      .finally(() => (isAsking = false));
  }

  async function setSharing(on: boolean) {
    const { gameId } = state();
    if (gameId) rememberSharing(gameId, on);
    stopSharingBy({ type: "sharingChosen", on });
    const own = team.positions.getState()[userId];
    if (!on && own) team.move([{ ...own, sharing: false }]);
    await (on ? askPermission() : Promise.all([applied, scope.records.stored()]));
  }

  async function leave() {
    latestChoice += 1;
    stopSharingBy({ type: "left" });
    await Promise.all([applied, scope.records.stored()]);
  }

  sharing.store.subscribe(({ on }, before) => on !== before.on && void feed.followFromPocket());
  feed.on("position", (frame) => {
    const gameId = playedIn(state());
    if (gameId) team.move(team.readFrame(gameId, frame));
  });
  feed.on("marker", markers.receive);
  feed.on("player", ({ gameId, player }) => gameId === playedIn(state()) && team.add(player));
  feed.on("player:left", ({ gameId, userId: gone }) => {
    if (gone === userId) dispatch({ type: "removed", gameId });
    else if (gameId === playedIn(state())) team.remove(gone);
  });
  feed.on("game:state", ({ gameId, state: now }) => {
    if (now === "ended" || now === "cancelled") dispatch({ type: "ended", gameId });
  });
  feed.on("entitlement:stopped", ({ gameId }) => dispatch({ type: "accessLost", gameId }));

  const regainAccess = async () => void (state().phase === "locked" && (await feed.sync()));
  connection.on("refresh", ({ topic, gameId }) => {
    if (topic === "entitlement") void regainAccess();
    const mayHaveStarted = topic === "games" && state().phase === "waiting";
    if (mayHaveStarted && device.foreground.current()) void feed.sync();
    if (topic === "erasure" && gameId === playedIn(state())) void feed.sync();
  });

  scope.onWake(async (fixes) => {
    await endIfOverdue();
    await sharing.take(fixes);
    // With no fix to send there is no refusal to learn from that the game is over.
    if (!sharing.ownPosition() && !device.foreground.current()) await feed.sync();
  });
  scope.onSignOut(leave);
  scope.onDispose(() => {
    disposed = true;
    cancelAutoEnd();
  });
  scope.onDispose(device.foreground.onChange((onScreen) => onScreen && void sharing.update()));
  // The app can be killed between storing the phase and erasing the team.
  if (!playedIn(state())) forgetTeam();
  applied = sharing.update();
  watchAutoEnd();

  return {
    store,
    players: team.players,
    positions: team.positions,
    markers: markers.shown,
    /** Marker changes that the server refused. Whoever shows them empties it. */
    undoneMarkers: markers.undone,
    /** Marker changes in this game that were refused for want of access. */
    unsentMarkers: markers.unsent,
    sharing: sharing.store,
    ownPlace: createOwnPlace(scope, () => sharing.store.getState().on),
    /** Runs each time the socket has begun to get the game's messages. Events before it were missed. */
    onJoined: joined.add,

    /**
     * Starts sharing, unless it was turned off there, and leaves any other game. Throws a `Refusal`,
     * or `NoConnection` for a game that can't be opened from what the phone has kept.
     * `mayShare` is asked before sharing starts, and a no joins with it off.
     */
    async join(gameId: GameId, mayShare?: () => Promise<boolean>) {
      const choice = ++latestChoice;
      const isBack = followsGame(state()) && state().gameId === gameId;
      const startsSharing = !isBack && wantsSharing(gameId);
      if (startsSharing && mayShare && !(await mayShare())) rememberSharing(gameId, false);
      const isWanted = () => choice === latestChoice;
      if (playedIn(state()) !== gameId) await joining.join(gameId, isWanted);
      await askPermissionOnce();
    },
    /** Stops sharing and forgets the game, or an `over` notice. The invitation stays as it is. */
    leave,
    setSharing,
    /** Leaves the choice to share as it is. */
    askPermission,
    pauseArrives: sharing.pauseArrives,
    /** Shares from this phone, in place of another of the same account. */
    takeOver() {
      sharing.takeOver(playedIn(state()));
      return setSharing(true);
    },
    addMarker: markers.add,
    removeMarker: markers.remove,
    loseAccess() {
      const { gameId } = state();
      if (gameId) dispatch({ type: "accessLost", gameId });
    },
    regainAccess,
  };
}
