import { createContext, use, useState, type ReactNode } from "react";
import { View } from "react-native";
import { createDoubleTaps } from "./double-tap";

const DoubleTapContext = createContext(createDoubleTaps());

export const useDoubleTaps = () => use(DoubleTapContext);

/** Watches the touches of the whole app, and takes none. */
export function DoubleTapProvider({ children }: { children: ReactNode }) {
  const [doubleTaps] = useState(createDoubleTaps);
  return (
    <DoubleTapContext value={doubleTaps}>
      <View
        style={{ flex: 1 }}
        onStartShouldSetResponderCapture={({ nativeEvent }) => {
          doubleTaps.noteTouch(nativeEvent);
          return false;
        }}
      >
        {children}
      </View>
    </DoubleTapContext>
  );
}
