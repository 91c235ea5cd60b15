import { useNavigation } from "@react-navigation/native";
import { mayBuy } from "@rtgo/client";
import { PLAN_TERMS } from "@rtgo/shared";
import BadgeCheck from "lucide-react-native/icons/badge-check";
import ExternalLink from "lucide-react-native/icons/external-link";
import FlaskConical from "lucide-react-native/icons/flask-conical";
import Lock from "lucide-react-native/icons/lock";
import Sparkles from "lucide-react-native/icons/sparkles";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useAccount } from "../../client-context";
import { space } from "../../theme";
import { Banner, ListRow, SectionHeader, Text } from "../../ui";
import { CheckoutBanner } from "./CheckoutBanner";
import { useEntitlement, useShop, useTestStore } from "./use-entitlement";
import { useOpenStore } from "./use-links";
import { STATUS_TONES, useStatusText } from "./use-status-text";

/** The Account tab's part on the subscription, with its own heading. */
export function SubscriptionSection() {
  const { t } = useTranslation();
  const { gate } = useAccount();
  const navigation = useNavigation();
  const openStore = useOpenStore();
  const entitlement = useEntitlement();
  const shop = useShop().data;
  const { title, detail, storeLabel } = useStatusText(entitlement, shop?.plans);
  const activating = useStore(gate.checkout.store, ({ step }) => step === "activating");
  const { status, plan, active } = entitlement ?? {};
  const tone = status && STATUS_TONES[status];
  const hasTestStore = useTestStore() !== null;
  const canBuy = mayBuy(entitlement);
  const heading =
    plan && !canBuy && status !== "granted"
      ? t("entitlements.statusWithPlan", { status: title, months: PLAN_TERMS[plan].months })
      : title;

  function statusRows() {
    if (!activating && tone !== "warning") {
      return <ListRow bold icon={active ? BadgeCheck : Lock} title={heading} subtitle={detail} />;
    }
    return (
      <View style={styles.inset}>
        {activating ? <CheckoutBanner /> : <Banner tone={tone} title={heading} message={detail} />}
      </View>
    );
  }

  return (
    <View>
      <SectionHeader title={t("entitlements.title")} />
      {statusRows()}
      {canBuy && !activating && (
        <ListRow
          chevron
          icon={Sparkles}
          title={t(plan && !active ? "entitlements.resubscribe" : "entitlements.seePlans")}
          onPress={() => navigation.navigate("Paywall")}
        />
      )}
      {plan && <ListRow chevron icon={ExternalLink} title={storeLabel} onPress={openStore} />}
      {hasTestStore && (
        <ListRow
          chevron
          icon={FlaskConical}
          title={t("entitlements.testStore.title")}
          onPress={() => navigation.navigate("TestStore")}
        />
      )}
      <Text variant="secondary" color="mutedText" style={styles.inset}>
        {t("entitlements.deletionNote")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
