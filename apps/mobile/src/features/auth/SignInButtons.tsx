import { useNavigation } from "@react-navigation/native";
import { isRefusal, NoConnection } from "@rtgo/client";
import Mail from "lucide-react-native/icons/mail";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useClient } from "../../client-context";
import { Banner, Button, useErrorText } from "../../ui";
import { useFacebookSignIn } from "./use-facebook-sign-in";

interface SignInButtonsProps {
  labels: { facebook: string; email: string };
  /** Runs on the tap, before signing in starts. */
  onChoose?(): void;
}

export const useSessionExpired = () =>
  useStore(useClient().session, (now) => now.status === "signedOut" && now.expired);

/** The ways in, for a screen's footer. */
export function SignInButtons({ labels, onChoose }: SignInButtonsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const errorText = useErrorText();
  const { signIn, isOffered } = useFacebookSignIn();
  const expired = useSessionExpired();
  const isExplained = signIn.error instanceof NoConnection || isRefusal(signIn.error, "forbidden");

  return (
    <>
      {signIn.error && (
        <Banner
          tone="danger"
          message={isExplained ? errorText(signIn.error) : t("auth.facebookFailed")}
        />
      )}
      {isOffered && (
        <Button
          label={labels.facebook}
          busy={signIn.isPending}
          onPress={() => {
            onChoose?.();
            signIn.mutate();
          }}
        />
      )}
      <Button
        label={labels.email}
        icon={Mail}
        variant={isOffered ? "secondary" : "primary"}
        onPress={() => {
          onChoose?.();
          navigation.navigate("Email", { intent: expired ? "signIn" : "signUp" });
        }}
      />
    </>
  );
}
