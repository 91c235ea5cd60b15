import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { useToast } from "./Toast";

export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  const toast = useToast();
  return (url) =>
    void Linking.openURL(url).catch(() => toast({ message: t("common.cannotOpen", { url }) }));
}
