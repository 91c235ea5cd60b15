import { useFocusEffect } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useAccount } from "../../client-context";
import { space } from "../../theme";
import { ListRow, useToast } from "../../ui";
import { CheckoutBanner } from "./CheckoutBanner";

/** Restores from the Account tab, and says beneath itself why that gave nothing. */
export function RestoreRow() {
  const { t } = useTranslation();
  const { gate, queries } = useAccount();
  const toast = useToast();
  const { data: terms } = useQuery(queries.one("getSaleTerms"));
  const { step } = useStore(gate.checkout.store);
  const [hasNews, setHasNews] = useState(false);
  useFocusEffect(useCallback(() => () => setHasNews(false), []));
  if (terms?.store === "none") return null;

  async function restore() {
    await gate.checkout.restore();
    const result = gate.checkout.store.getState();
    const restored = result.step === "settled" && result.active;
    if (restored) toast({ message: t("entitlements.checkout.restored") });
    setHasNews(!restored);
  }

  const working = step === "atStore" || step === "activating";
  return (
    <>
      <ListRow
        icon={RotateCcw}
        title={t("entitlements.restore")}
        subtitle={step === "atStore" ? t("entitlements.checkout.restoring") : undefined}
        onPress={() => void restore()}
      />
      {hasNews && !working && (
        <View style={styles.inset}>
          <CheckoutBanner />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
