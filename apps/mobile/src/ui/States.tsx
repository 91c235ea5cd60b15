import type { LucideIcon } from "lucide-react-native";
import CloudAlert from "lucide-react-native/icons/cloud-alert";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useErrorText } from "../i18n/use-error-text";
import { space, useTheme } from "../theme";
import type { Action } from "./action";
import { Button } from "./Button";
import { Text } from "./Text";

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  action?: Action;
}

export function EmptyState({ icon: Icon, title, message, action }: EmptyStateProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.state}>
      <Icon size={44} strokeWidth={1.5} color={colors.mutedText} />
      <Text variant="title" center>
        {title}
      </Text>
      {message ? (
        <Text color="mutedText" center>
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

export function LoadingState() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.state}>
      <ActivityIndicator size="large" color={colors.accentText} aria-label={t("common.loading")} />
    </View>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): void }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  return (
    <EmptyState
      icon={CloudAlert}
      title={t("common.couldNotLoad")}
      message={errorText(error)}
      action={{ label: t("common.retry"), onPress: () => onRetry() }}
    />
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    padding: space.xxl,
  },
  action: { marginTop: space.md, maxWidth: "100%" },
});
