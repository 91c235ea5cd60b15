import type { Plan } from "@rtgo/client";
import type { Entitlement, EntitlementStatus } from "@rtgo/shared";
import { useTranslation } from "react-i18next";
import { formatDate } from "../../format";
import type { Tone } from "../../theme";

export const STATUS_TONES: Record<EntitlementStatus, Tone> = {
  never: "neutral",
  pending: "accent",
  trial: "success",
  paid: "success",
  granted: "success",
  cancelled: "warning",
  grace: "warning",
  on_hold: "warning",
  paused: "warning",
  expired: "neutral",
  refunded: "neutral",
};

/** What Account and the Paywall say of an entitlement. With `plans`, a trial names its price. */
export function useStatusText(entitlement: Entitlement | null, plans?: Plan[] | null) {
  const { t } = useTranslation();
  const status = entitlement?.status ?? "unknown";
  const date = entitlement?.expiresAt ? formatDate(entitlement.expiresAt) : "";
  const price = plans?.find(({ id }) => id === entitlement?.plan)?.price.text;

  function detail() {
    if (status === "trial" && price) return t("entitlements.status.trial.priced", { date, price });
    if (status === "expired" && date) return t("entitlements.status.expired.dated", { date });
    return t(`entitlements.status.${status}.detail`, { date });
  }

  return {
    title: t(`entitlements.status.${status}.title`),
    detail: detail(),
    /** What to call the way to the store. */
    storeLabel: t(
      status === "grace" || status === "on_hold"
        ? "entitlements.fixPayment"
        : "entitlements.manage",
    ),
  };
}
