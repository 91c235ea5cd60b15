import Mic from "lucide-react-native/icons/mic";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { type GestureResponderEvent, View } from "react-native";
import { vibrate } from "../../native";
import { target } from "../../theme";
import { IconButton, useDoubleTaps } from "../../ui";
import type { VoiceTake } from "./voice-take";

/** What the finger on the button is doing. With `none`, a take runs hands-free. */
export type Grip = "none" | "holding" | "cancelling";

interface RecordButtonProps {
  take: VoiceTake;
  grip: Grip;
  onGrip(grip: Grip): void;
}

const MAX_TAP_MS = 350;
const CANCEL_SLIDE = 80;

/** Hold and let go to send. A tap records hands-free, which is also a screen reader's way. */
export function RecordButton({ take, grip, onGrip }: RecordButtonProps) {
  const { t } = useTranslation();
  const doubleTaps = useDoubleTaps();
  const touch = useRef({ x: 0, downStamp: 0, upAt: -Infinity });
  const slidAway = ({ nativeEvent }: GestureResponderEvent) =>
    touch.current.x - nativeEvent.pageX > CANCEL_SLIDE;

  function press({ nativeEvent }: GestureResponderEvent) {
    touch.current = { x: nativeEvent.pageX, downStamp: nativeEvent.timestamp, upAt: Infinity };
    vibrate("tap");
    onGrip("holding");
    take.start();
  }

  function letGo() {
    touch.current.upAt = performance.now();
    onGrip("none");
  }

  function release(event: GestureResponderEvent) {
    // Or a browser would follow with a click, on the Send button that takes this one's place.
    event.preventDefault();
    letGo();
    // By the touch's own times, since opening the microphone can hold up the release's handler.
    const heldMs = event.nativeEvent.timestamp - touch.current.downStamp;
    if (slidAway(event)) take.cancel();
    else if (heldMs > MAX_TAP_MS) void take.send();
  }

  // A permission prompt or a call took the touch. Speech is kept, and nothing new starts unasked.
  function interrupt() {
    letGo();
    if (take.store.getState().phase === "starting") take.cancel();
    else take.stop();
  }

  function activateWithoutTouch() {
    if (performance.now() - touch.current.upAt > MAX_TAP_MS) take.start();
  }

  return (
    <View
      onStartShouldSetResponderCapture={() => doubleTaps.acceptsTouch()}
      onResponderTerminationRequest={() => false}
      onResponderGrant={press}
      onResponderMove={(event) => onGrip(slidAway(event) ? "cancelling" : "holding")}
      onResponderRelease={release}
      onResponderTerminate={interrupt}
    >
      <IconButton
        icon={Mic}
        label={t("chat.record.start")}
        accessibilityHint={t("chat.record.hint")}
        size={target.button}
        color="onFill"
        fill={grip === "none" ? "accent" : "danger"}
        onPress={activateWithoutTouch}
      />
    </View>
  );
}
