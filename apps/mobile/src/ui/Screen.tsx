import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { use, useState, type ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { makeStyles, space } from "../theme";
import { KeyboardAwareScrollView, KeyboardStickyView } from "./keyboard";
import { ClearOfToasts } from "./ClearOfToasts";

interface ScreenProps {
  children: ReactNode;
  /** Off when the child scrolls by itself (a list) or not at all (a map). */
  scroll?: boolean;
  /** Edge padding and gaps, for a form or prose. Full-width rows go without. */
  padded?: boolean;
  /** The main action. It stays above the home bar and the keyboard. */
  footer?: ReactNode;
}

export function Screen({ children, scroll = true, padded, footer }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const aboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const homeBar = aboveTabBar ? 0 : insets.bottom;
  return (
    <View style={[styles.screen, { paddingBottom: homeBar }]}>
      {scroll ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + 2 * space.xxl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, padded && styles.padded]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.fill, padded && styles.padded]}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: homeBar }}>
          <View
            style={styles.footer}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            <ClearOfToasts area={footerHeight} />
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  content: { flexGrow: 1, paddingBottom: space.lg },
  padded: { gap: space.lg, padding: space.lg },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.page,
  },
}));
