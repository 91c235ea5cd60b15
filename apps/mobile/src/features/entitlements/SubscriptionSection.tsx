import { useNavigation } from "@react-navigation/native";
import { mayBuy } from "@rtgo/client";
import { PLAN_TERMS } from "@rtgo/shared";
import BadgeCheck from "lucide-react-native/icons/badge-check";
import ExternalLink from "lucide-react-native/icons/external-link";
import FlaskConical from "lucide-react-native/icons/flask-conical";
import Lock from "lucide-react-native/icons/lock";
import Sparkles from "lucide-react-native/icons/sparkles";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useAccount } from "../../client-context";
import { space } from "../../theme";
import { ListRow, SectionHeader, Text } from "../../ui";
import { CheckoutBanner } from "./CheckoutBanner";
import { useEntitlement, useShop, useTestStore } from "./use-entitlement";
import { useOpenStore } from "./use-links";
import { useStatusText } from "./use-status-text";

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
  const hasTestStore = useTestStore() !== null;
  const canBuy = mayBuy(entitlement);

  return (
    <View>
      <SectionHeader title={t("entitlements.title")} />
      {activating ? (
        <View style={styles.inset}>
          <CheckoutBanner />
        </View>
      ) : (
        <ListRow
          bold
          icon={status === "grace" ? TriangleAlert : active ? BadgeCheck : Lock}
          title={
            plan && !canBuy && status !== "granted"
              ? t("entitlements.statusWithPlan", { status: title, months: PLAN_TERMS[plan].months })
              : title
          }
          subtitle={detail}
        />
      )}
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
