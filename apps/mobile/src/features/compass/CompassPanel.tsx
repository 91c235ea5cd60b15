import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { makeStyles, radius, space } from "../../theme";
import { IconButton } from "../../ui";
import { Readout } from "./Readout";

interface CompassPanelProps {
  name: string;
  onClose(): void;
  dial: ReactNode;
  children: ReactNode;
}

export function CompassPanel({ name, onClose, dial, children }: CompassPanelProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="region" aria-label={t("compass.title")} style={styles.panel}>
      {dial}
      <View style={styles.readout}>
        <Readout bold numberOfLines={1} style={styles.name}>
          {name}
        </Readout>
        {children}
      </View>
      <IconButton
        icon={X}
        label={t("compass.close")}
        color="mutedText"
        onPress={onClose}
        style={styles.close}
      />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  panel: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.lg,
    padding: space.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.sheet,
    backgroundColor: colors.page,
  },
  readout: { flex: 1 },
  name: { marginRight: space.xxl + space.sm },
  close: { position: "absolute", top: 0, right: 0 },
}));
