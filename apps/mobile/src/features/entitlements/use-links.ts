import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { useAccount } from "../../client-context";
import { useToast } from "../../ui";

export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  const toast = useToast();
  return (url) =>
    void Linking.openURL(url).catch(() =>
      toast({ message: t("entitlements.cannotOpen", { url }) }),
    );
}

/** Opens the store's page for the subscription. The test store's is a screen of the app. */
export function useOpenStore(): () => void {
  const { gate } = useAccount();
  const navigation = useNavigation();
  const openUrl = useOpenUrl();
  return () => (gate.testStore ? navigation.navigate("TestStore") : openUrl(gate.manageUrl()));
}
