import { LYON } from "@rtgo/testing/scenes";
import { useEffect } from "react";
import { Pressable, View } from "react-native";

/** About 30 km across, so that every pin of a test is in view. */
const VIEWPORT = { center: LYON, worldWidth: 2 ** 25, width: 40_000, height: 40_000 };

/** A map that lists its pins, and takes a `press` or `longPress` with a place. */
export function Renderer({ pins, events }) {
  useEffect(() => events.onViewport(VIEWPORT), [events]);
  return (
    <View testID="map-ground" onPress={events.onPress} onLongPress={events.onLongPress}>
      {pins.map(({ id, description }) => (
        <Pressable
          key={id}
          testID={`pin-${id}`}
          aria-label={description}
          onPress={() => events.onPinPress(id)}
        />
      ))}
    </View>
  );
}
