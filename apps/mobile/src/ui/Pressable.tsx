import { useRef } from "react";
// oxlint-disable-next-line no-restricted-imports
import { Pressable as PlainPressable, type PressableProps as PlainProps } from "react-native";
import { useDoubleTaps } from "./DoubleTapProvider";

export interface PressableProps extends PlainProps {
  /** For a control that stays where it is and is tapped in quick runs, such as Zoom in. */
  repeatable?: boolean;
}

/** Ignores the second half of a double tap. A key or a screen reader makes no touch, and always acts. */
export function Pressable({ repeatable, onPress, ...rest }: PressableProps) {
  const doubleTaps = useDoubleTaps();
  const ignoresPress = useRef(false);
  return (
    <PlainPressable
      {...rest}
      onStartShouldSetResponderCapture={() => {
        ignoresPress.current = !doubleTaps.acceptsTouch(repeatable) && !rest.disabled;
        return false;
      }}
      onPress={(event) => {
        if (ignoresPress.current) ignoresPress.current = false;
        else onPress?.(event);
      }}
    />
  );
}
