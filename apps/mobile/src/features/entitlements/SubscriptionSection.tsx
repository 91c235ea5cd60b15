import { useNavigation } from "@react-navigation/native";
import { mayBuy } from "@rtgo/client";
import { PLAN_TERMS } from "@rtgo/shared";
import type { LucideIcon } from "lucide-react-native";
import BadgeCheck from "lucide-react-native/icons/badge-check";
import CreditCard from "lucide-react-native/icons/credit-card";
import ExternalLink from "lucide-react-native/icons/external-link";
import FlaskConical from "lucide-react-native/icons/flask-conical";
import Lock from "lucide-react-native/icons/lock";
import Sparkles from "lucide-react-native/icons/sparkles";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useAccount } from "../../client-context";
import { space, type Tone } from "../../theme";
import { Banner, ListRow, SectionHeader, Text } from "../../ui";
import { CheckoutBanner } from "./CheckoutBanner";
import { RestoreRow } from "./RestoreRow";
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
  const { title, detail, besideGrant, storeLabel } = useStatusText(entitlement, shop?.plans);
  const activating = useStore(gate.checkout.store, ({ step }) => step === "activating");
  const { status, plan, active } = entitlement ?? {};
  const tone = status && STATUS_TONES[status];
  const hasTestStore = useTestStore() !== null;
  const canBuy = mayBuy(entitlement);
  const withPlan = (name: string) =>
    plan && !canBuy
      ? t("entitlements.statusWithPlan", { status: name, months: PLAN_TERMS[plan].months })
      : name;

  function statusRow(row: { title: string; detail: string; tone?: Tone }, icon: LucideIcon) {
    if (row.tone !== "warning") {
      return <ListRow bold icon={icon} title={row.title} subtitle={row.detail} />;
    }
    return (
      <View style={styles.inset}>
        <Banner tone={row.tone} title={row.title} message={row.detail} />
      </View>
    );
  }

  return (
    <View>
      <SectionHeader title={t("entitlements.title")} />
      {activating ? (
        <View style={styles.inset}>
          <CheckoutBanner />
        </View>
      ) : (
        statusRow(
          { title: status === "granted" ? title : withPlan(title), detail, tone },
          active ? BadgeCheck : Lock,
        )
      )}
      {besideGrant && statusRow({ ...besideGrant, title: withPlan(besideGrant.title) }, CreditCard)}
      {canBuy && !activating && (
        <ListRow
          chevron
          icon={Sparkles}
          title={t(plan && !active ? "entitlements.resubscribe" : "entitlements.seePlans")}
          onPress={() => navigation.navigate("Paywall")}
        />
      )}
      {plan && <ListRow chevron icon={ExternalLink} title={storeLabel} onPress={openStore} />}
      <RestoreRow />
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
