import { useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useAccount } from "../../../client-context";
import { space } from "../../../theme";
import { Button, Text, useOpenUrl } from "../../../ui";

export function SmallPrint({ selling }: { selling: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openUrl = useOpenUrl();
  const { gate, queries } = useAccount();
  const { data: terms } = useQuery(queries.one("getSaleTerms"));
  const state = useStore(gate.checkout.store);
  const working = state.step === "atStore" || state.step === "activating";

  const link = (document: "terms" | "privacy", url?: string | null) => (
    <Button
      role="link"
      size="small"
      variant="plain"
      label={t(`legal.${document}.title`)}
      onPress={() => (url ? openUrl(url) : navigation.navigate("Legal", { document }))}
    />
  );

  return (
    <View style={styles.print}>
      {terms?.store !== "none" && !(state.step === "activating" && state.delayed) && (
        <Button
          variant="plain"
          label={t("entitlements.restore")}
          busy={working && state.errand === "restore"}
          disabled={working && state.errand === "purchase"}
          onPress={() => void gate.checkout.restore()}
        />
      )}
      <Text variant="caption" color="mutedText">
        {selling && `${t("entitlements.offer.renewal")} `}
        {t("entitlements.staysFree")}
      </Text>
      <View style={styles.links}>
        {link("terms", terms?.termsUrl)}
        {link("privacy", terms?.privacyUrl)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  print: { gap: space.md, marginTop: "auto" },
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", marginTop: -space.sm },
});
