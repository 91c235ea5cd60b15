import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { space } from "../../theme";
import { Banner, Logo, Screen, Text, useErrorText } from "../../ui";
import { SignInButtons, useSessionExpired } from "./SignInButtons";
import { useReturnToCode } from "./use-awaited-code";
import { useFacebookSignIn } from "./use-facebook-sign-in";
import { useServerInfo } from "./use-server-info";

export function WelcomeScreen() {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const server = useServerInfo();
  const { isStandIn } = useFacebookSignIn();
  const expired = useSessionExpired();
  useReturnToCode();

  const labels = { facebook: t("auth.facebook"), email: t("auth.email") };

  return (
    <Screen padded footer={<SignInButtons labels={labels} />}>
      <View style={styles.intro}>
        <Logo size={112} />
        <Text role="heading" variant="display" center maxFontSizeMultiplier={1.4}>
          {t("common.appName")}
        </Text>
        <Text color="secondaryText" center>
          {t("auth.tagline")}
        </Text>
      </View>
      {expired && <Banner message={t("errors.unauthenticated")} />}
      {server.error && (
        <Banner
          tone="warning"
          message={errorText(server.error)}
          action={{ label: t("common.retry"), onPress: () => void server.refetch() }}
        />
      )}
      {isStandIn && (
        <Text variant="secondary" color="mutedText" center>
          {t("auth.localFacebook")}
        </Text>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.lg,
    padding: space.lg,
  },
});
