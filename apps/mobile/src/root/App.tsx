import { StyleSheet } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { ServicesContext } from "../client-context";
import { ThemeProvider } from "../theme";
import { DoubleTapProvider } from "../ui/DoubleTapProvider";
import { KeyboardProvider } from "../ui/keyboard";
import { CrashBoundary } from "./CrashBoundary";
import { GestureRoot } from "./gesture-root";
import type { Services } from "./services";
import { Session } from "./Session";

export function App({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <GestureRoot style={styles.root}>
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
      </GestureRoot>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
