import { isRefusal, NoConnection } from "@rtgo/client";
import Mail from "lucide-react-native/icons/mail";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useClient } from "../../client-context";
import type { ScreenProps } from "../../navigation";
import { space } from "../../theme";
import { Banner, Button, Logo, Screen, Text, useErrorText } from "../../ui";
import { useReturnToCode } from "./use-awaited-code";
import { useFacebookSignIn } from "./use-facebook-sign-in";
import { useServerInfo } from "./use-server-info";

export function WelcomeScreen({ navigation }: ScreenProps<"Welcome">) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const server = useServerInfo();
  const { signIn, isOffered, isStandIn } = useFacebookSignIn();
  const expired = useStore(useClient().session, (now) => now.status === "signedOut" && now.expired);
  useReturnToCode();

  const actions = (
    <>
      {isOffered && (
        <Button
          label={t("auth.facebook")}
          busy={signIn.isPending}
          onPress={() => signIn.mutate()}
        />
      )}
      <Button
        label={t("auth.email")}
        icon={Mail}
        variant={isOffered ? "secondary" : "primary"}
        onPress={() => navigation.navigate("Email", { intent: expired ? "signIn" : "signUp" })}
      />
    </>
  );

  return (
    <Screen padded footer={actions}>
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
      {signIn.error && (
        <Banner
          tone="danger"
          message={
            signIn.error instanceof NoConnection || isRefusal(signIn.error, "forbidden")
              ? errorText(signIn.error)
              : t("auth.facebookFailed")
          }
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
