import { useNavigation } from "@react-navigation/native";
import Lock from "lucide-react-native/icons/lock";
import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";
import { Banner } from "../../ui";
import { useEntitlement, useLocked, useShop } from "./use-entitlement";

interface TrialOfferProps {
  live: boolean;
  style?: StyleProp<ViewStyle>;
}

/** For someone who accepted an invitation and has no access. It draws nothing for anyone else. */
export function TrialOffer(props: TrialOfferProps) {
  return useLocked() ? <Offer {...props} /> : null;
}

function Offer({ live, style }: TrialOfferProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const plans = useShop().data?.plans;
  const hasTrial =
    useEntitlement()?.status === "never" && plans?.some(({ trialMonths }) => trialMonths > 0);
  const [trial, plain] = live
    ? (["liveTrial", "livePlain"] as const)
    : (["trial", "plain"] as const);
  return (
    <Banner
      icon={Lock}
      style={style}
      title={t("entitlements.trialOffer.title")}
      message={t(`entitlements.trialOffer.${hasTrial ? trial : plain}`)}
      action={{
        label: t(hasTrial ? "entitlements.trialOffer.action" : "entitlements.seePlans"),
        onPress: () => navigation.navigate("Paywall"),
      }}
    />
  );
}
