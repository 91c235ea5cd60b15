import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { View } from "react-native";
import { makeStyles, space, target, useTheme } from "../theme";
import { Pressable, type PressableProps } from "./Pressable";
import { Text } from "./Text";

export interface ListRowProps extends Omit<PressableProps, "style" | "children"> {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** More lines under the subtitle, such as chips. */
  children?: ReactNode;
  chevron?: boolean;
  bold?: boolean;
  danger?: boolean;
  selected?: boolean;
}

export function ListRow(props: ListRowProps) {
  const { title, subtitle, icon: Icon, leading, trailing, children, ...more } = props;
  const { chevron, bold, danger, selected, ...rest } = more;
  const { colors } = useTheme();
  const styles = useStyles();
  const content = (
    <>
      {Icon && <Icon size={22} color={danger ? colors.errorText : colors.secondaryText} />}
      {leading}
      <View style={styles.texts}>
        <Text bold={bold} color={danger ? "errorText" : "text"}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" color="mutedText">
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing}
      {chevron && <ChevronRight size={20} color={colors.mutedText} />}
    </>
  );
  if (!rest.onPress) {
    return (
      <View testID={rest.testID} style={[styles.row, selected && styles.selected]}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      {...rest}
      style={({ pressed }) => [styles.row, selected && styles.selected, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    minHeight: target.button,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
  },
  texts: { flex: 1, gap: 2 },
  selected: { backgroundColor: colors.selected },
  pressed: { backgroundColor: colors.pressed },
}));
