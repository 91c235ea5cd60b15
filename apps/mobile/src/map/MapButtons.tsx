import type { LucideIcon } from "lucide-react-native";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { makeStyles, radius, space, target } from "../theme";
import { IconButton } from "../ui";
import type { Action } from "../ui/action";
import type { Camera } from "./scene";

interface MapButtonsProps {
  actions: (Action & { icon: LucideIcon; active?: boolean; repeatable?: boolean })[];
  onCamera(camera: Camera): void;
}

/** A column of buttons over the map. It ends with zoom, since nobody can pinch in gloves. */
export function MapButtons({ actions, onCamera }: MapButtonsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const zoom = (zoomBy: number) => ({ repeatable: true, onPress: () => onCamera({ zoomBy }) });
  const buttons: MapButtonsProps["actions"] = [
    ...actions,
    { icon: Plus, label: t("map.zoomIn"), ...zoom(1) },
    { icon: Minus, label: t("map.zoomOut"), ...zoom(-1) },
  ];
  return (
    <View style={styles.column}>
      {buttons.map(({ active, ...button }) => (
        <IconButton
          key={button.label}
          {...button}
          size={target.button}
          color={active ? "onFill" : "text"}
          fill={active ? "accent" : "page"}
          style={styles.button}
        />
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  // On a short map the last buttons start a second column.
  column: {
    position: "absolute",
    top: space.sm,
    right: space.sm,
    bottom: space.sm,
    left: 0,
    flexWrap: "wrap-reverse",
    alignContent: "flex-start",
    gap: space.xs,
    pointerEvents: "box-none",
  },
  button: { borderRadius: radius.button, borderWidth: 1, borderColor: colors.outline },
}));
