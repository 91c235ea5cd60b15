import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space, useLargeText } from "../theme";

/** Buttons of equal width side by side, stacked when the text is large. */
export function ButtonRow({ children }: { children: ReactNode }) {
  const stacked = useLargeText();
  return (
    <View style={stacked ? styles.column : styles.row}>
      {Children.map(
        children,
        (child) => child && <View style={!stacked && styles.cell}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: space.sm },
  column: { gap: space.sm },
  cell: { flex: 1 },
});
