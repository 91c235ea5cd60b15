import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { ServicesContext } from "../client-context";
import { ThemeProvider } from "../theme";
import { DoubleTapProvider } from "../ui/DoubleTapProvider";
import { CrashBoundary } from "./CrashBoundary";
import type { Services } from "./services";
import { Session } from "./Session";

export function App({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <ThemeProvider>
              <CrashBoundary>
                <DoubleTapProvider>
                  <Session />
                </DoubleTapProvider>
              </CrashBoundary>
            </ThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
