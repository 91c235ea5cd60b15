import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";
import { makeStyles, space, target, textScale } from "../theme";
import type { Action } from "./action";
import { Badge } from "./Badge";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

interface HeaderBandProps {
  title: string;
  actions?: (Action & { icon: LucideIcon; count?: number })[];
}

/** The dark heading that each tab's screen starts with. */
export function HeaderBand({ title, actions = [] }: HeaderBandProps) {
  const styles = useStyles();
  return (
    <View style={styles.band}>
      <Text
        maxFontSizeMultiplier={textScale.chrome}
        role="heading"
        variant="heading"
        color="onBand"
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </Text>
      {actions.map(({ count = 0, ...action }) => (
        <View key={action.label}>
          <IconButton {...action} color="onBand" />
          <Badge count={count} style={styles.badge} />
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  band: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: target.glove,
    paddingLeft: space.lg,
    paddingRight: space.sm,
    backgroundColor: colors.band,
  },
  title: { flex: 1 },
  badge: { position: "absolute", top: 0, right: 0, pointerEvents: "none" },
}));
