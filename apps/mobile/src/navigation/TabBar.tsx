import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import CircleUser from "lucide-react-native/icons/circle-user";
import MapIcon from "lucide-react-native/icons/map";
import Users from "lucide-react-native/icons/users";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { makeStyles, radius, space, target, useTheme } from "../theme";
import { Pressable } from "../ui";
import type { Tab } from "./feature";
import type { TabRoutes } from "./routes";

type TabName = keyof TabRoutes;

const icons = { Games: CalendarDays, Friends: Users, Battlefields: MapIcon, Account: CircleUser };

export function TabBar(props: BottomTabBarProps & { tabs: Record<TabName, Tab> }) {
  const { state, navigation, insets, tabs } = props;
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          name={route.name as TabName}
          Badge={tabs[route.name as TabName].Badge}
          selected={index === state.index}
          onPress={() => {
            navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
            navigation.navigate(route.name);
          }}
        />
      ))}
    </View>
  );
}

interface TabButtonProps extends Pick<Tab, "Badge"> {
  name: TabName;
  selected: boolean;
  onPress(): void;
}

function TabButton({ name, selected, onPress, Badge }: TabButtonProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const Icon = icons[name];
  const label = t(`common.tabs.${name}`);
  const color = selected ? colors.accentText : colors.mutedText;
  return (
    <Pressable
      role="tab"
      aria-selected={selected}
      onPress={onPress}
      style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
    >
      <View style={[styles.pill, selected && styles.selected]}>
        <Icon size={22} color={color} />
      </View>
      {/* Like the platforms' own tab bars, it keeps its size so that four words fit. */}
      <Text allowFontScaling={false} style={[styles.label, { color }]}>
        {label}
      </Text>
      <View style={styles.badge}>{Badge && <Badge />}</View>
    </Pressable>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: {
    flexDirection: "row",
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.page,
  },
  tab: { flex: 1, alignItems: "center", gap: 2, minHeight: target.glove, paddingVertical: 6 },
  pressed: { backgroundColor: colors.pressed },
  pill: { paddingHorizontal: space.lg, paddingVertical: space.xs, borderRadius: radius.sheet },
  selected: { backgroundColor: colors.selected },
  badge: { position: "absolute", top: 3, left: "55%" },
  label: { fontSize: 12, fontWeight: "600" },
}));
