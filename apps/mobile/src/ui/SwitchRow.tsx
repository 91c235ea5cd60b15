import { View } from "react-native";
import { makeStyles, radius } from "../theme";
import { ListRow, type ListRowProps } from "./ListRow";

interface SwitchRowProps extends ListRowProps {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch: a bare switch is too small a target for a glove. */
export function SwitchRow({ value, onChange, ...row }: SwitchRowProps) {
  const styles = useStyles();
  return (
    <ListRow
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.on, row.disabled && styles.disabled]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
}

const useStyles = makeStyles((colors) => ({
  track: { width: 50, padding: 3, borderRadius: radius.round, backgroundColor: colors.outline },
  on: { alignItems: "flex-end", backgroundColor: colors.success },
  disabled: { opacity: 0.45 },
  thumb: { width: 24, height: 24, borderRadius: radius.round, backgroundColor: colors.onFill },
}));
