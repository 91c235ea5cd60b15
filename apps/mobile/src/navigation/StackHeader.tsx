import type { NativeStackHeaderProps } from "@react-navigation/native-stack";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { makeStyles, space, target, textScale } from "../theme";
import { IconButton, MaxTextScale, Text } from "../ui";

/** Drawn by the app, not the platform, because strips sit between it and the status bar. */
export function StackHeader({ navigation, options, back }: NativeStackHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const rose = options.animation === "slide_from_bottom";
  return (
    <View style={styles.header}>
      {back && (
        <IconButton
          icon={rose ? X : ArrowLeft}
          label={t(rose ? "common.close" : "common.back")}
          onPress={() => navigation.goBack()}
        />
      )}
      <MaxTextScale value={textScale.chrome}>
        <Text
          role="heading"
          variant="title"
          numberOfLines={1}
          style={[styles.title, !back && styles.alone]}
        >
          {options.title}
        </Text>
        {options.headerRight?.({ canGoBack: Boolean(back) })}
      </MaxTextScale>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    minHeight: target.glove,
    paddingHorizontal: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.page,
  },
  title: { flex: 1, marginRight: space.sm },
  alone: { marginLeft: space.md },
}));
