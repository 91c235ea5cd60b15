import { distanceM, type LatLng, type UserId } from "@rtgo/shared";
import { createStore } from "zustand/vanilla";
import { type Camera, cameraFitting, isInClearView, type Viewport } from "../../map";
import type { PlacedTeammate } from "./team";

const NEARBY_M = 5000;

interface Sighting {
  placed: PlacedTeammate[];
  /** The battlefield's extent: the same array for as long as it is the same battlefield. */
  ground: LatLng[];
}

/**
 * Whether a point is where the game is played: amid the teammates, or else on the battlefield, or
 * else by the user. Someone who joins from home must not shrink the field to a dot.
 */
function fieldOfPlay({ placed, ground }: Sighting) {
  const others = placed.filter(({ isMe }) => !isMe).map(({ position }) => position);
  const middle = others.sort((a, b) => a.lat - b.lat)[others.length >> 1];
  const anchor = middle ?? ground[0] ?? placed[0]?.position;
  return (point: LatLng) => anchor !== undefined && distanceM(anchor, point) <= NEARBY_M;
}

const positionsOf = ({ placed }: Sighting) => placed.map(({ position }) => position);

const framing = (sighting: Sighting) =>
  cameraFitting([...positionsOf(sighting), ...sighting.ground].filter(fieldOfPlay(sighting)));

/** Keeps the field of play in view, until the user moves the map or follows one player. */
export function createLiveCamera(first: Sighting) {
  const store = createStore<{ camera: Camera; followId?: UserId }>(() => ({
    camera: framing(first),
  }));
  let last = first;
  let framed = first;
  let isAutomatic = true;
  /** Unknown while the camera is on its way. */
  let viewport: Viewport | undefined;

  function centerOn(id: UserId) {
    const position = last.placed.find((teammate) => teammate.id === id)?.position;
    if (position) store.setState({ camera: { center: { lat: position.lat, lng: position.lng } } });
  }

  function someoneWalkedOff(sighting: Sighting) {
    // Moving the camera redraws the screen, so framing the same team again would never end.
    if (sighting.placed.every((teammate, at) => teammate === framed.placed[at])) return false;
    const shown = viewport;
    const unseen = shown ? positionsOf(sighting).filter((at) => !isInClearView(shown, at)) : [];
    return unseen.some(fieldOfPlay(sighting));
  }

  function release() {
    isAutomatic = false;
    store.setState({ followId: undefined });
  }

  function move(camera: Camera) {
    isAutomatic = false;
    // Zooming goes on following a player.
    if (!("zoomBy" in camera)) release();
    store.setState({ camera });
  }

  return {
    store,
    move,
    showAll: (others: LatLng[]) =>
      move(cameraFitting([...positionsOf(last), ...last.ground, ...others])),
    release,
    onViewport: (settled: Viewport) => void (viewport = settled),

    observe(sighting: Sighting) {
      const before = last;
      last = sighting;
      const { followId } = store.getState();
      const followed = ({ placed }: Sighting) => placed.find(({ id }) => id === followId);
      if (followId && followed(before) !== followed(sighting)) centerOn(followId);
      if (!isAutomatic) return;
      const isFirstFix = before.placed.length === 0 && sighting.placed.length > 0;
      if (isFirstFix || before.ground !== sighting.ground || someoneWalkedOff(sighting)) {
        viewport = undefined;
        framed = sighting;
        store.setState({ camera: framing(sighting) });
      }
    },

    follow(followId: UserId) {
      isAutomatic = false;
      store.setState({ followId });
      centerOn(followId);
    },
  };
}

export type LiveCamera = ReturnType<typeof createLiveCamera>;
