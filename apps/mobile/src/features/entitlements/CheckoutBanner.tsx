import { purchaseStatusOf } from "@rtgo/client";
import Hourglass from "lucide-react-native/icons/hourglass";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useAccount } from "../../client-context";
import { Banner, useErrorText } from "../../ui";
import { useEntitlement } from "./use-entitlement";

/** How the last purchase or restore went. A cancelled one says nothing. */
export function CheckoutBanner() {
  const { t } = useTranslation("translation", { keyPrefix: "entitlements.checkout" });
  const { checkout } = useAccount().gate;
  const state = useStore(checkout.store);
  const errorText = useErrorText();
  const entitlement = useEntitlement();
  const expired = entitlement && purchaseStatusOf(entitlement) === "expired";

  switch (state.step) {
    case "activating":
      return (
        <Banner
          icon={Hourglass}
          title={t("activating")}
          message={t("activatingWhy")}
          action={{ label: t("retryNow"), onPress: () => void checkout.activate() }}
        />
      );
    case "awaitingApproval":
      return (
        <Banner icon={Hourglass} title={t("awaitingApproval")} message={t("awaitingApprovalWhy")} />
      );
    case "failed":
      return state.errand === "purchase" ? (
        <Banner tone="danger" title={t("purchaseFailed")} message={t("purchaseFailedWhy")} />
      ) : (
        <Banner tone="danger" title={t("restoreFailed")} message={t("storeSilent")} />
      );
    case "nothingFound":
      return <Banner tone="neutral" title={t("nothingFound")} message={t("nothingFoundWhy")} />;
    case "refused":
      return state.code === "purchase_taken" ? (
        <Banner tone="danger" title={t("taken")} message={t("takenWhy")} />
      ) : (
        <Banner tone="danger" title={t("refused")} message={errorText(state)} />
      );
    case "settled":
      return state.errand === "restore" && !state.active ? (
        <Banner tone="warning" message={t(expired ? "restoredExpired" : "restoredInactive")} />
      ) : null;
    default:
      return null;
  }
}
