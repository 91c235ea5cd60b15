import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { space, target } from "../theme";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

export function DialogHeader({ title, onClose }: { title: string; onClose(): void }) {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <Text role="heading" variant="title" style={styles.title}>
        {title}
      </Text>
      <IconButton icon={X} label={t("common.close")} color="mutedText" onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: target.button,
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
  title: { flex: 1 },
});
