import { type Plan, purchaseStatusOf } from "@rtgo/client";
import { type Entitlement, type EntitlementStatus, isSubscribed } from "@rtgo/shared";
import { useTranslation } from "react-i18next";
import { formatDate } from "../../format";
import type { Tone } from "../../theme";
import { entitlements } from "./en";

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

const differsBesideGrant = (status: string): status is keyof typeof entitlements.besideGrant =>
  Object.hasOwn(entitlements.besideGrant, status);

/** What Account and the Paywall say of an entitlement. With `plans`, a trial names its price. */
export function useStatusText(entitlement: Entitlement | null, plans?: Plan[] | null) {
  const { t } = useTranslation();
  const isGranted = entitlement?.status === "granted";
  const price = plans?.find(({ id }) => id === entitlement?.plan)?.price.text;

  function describe(status: EntitlementStatus | "unknown", expiresAt?: string | null) {
    const date = expiresAt ? formatDate(expiresAt) : "";
    const title = t(`entitlements.status.${status}.title`);
    if (isGranted && differsBesideGrant(status)) {
      return { title, detail: t(`entitlements.besideGrant.${status}`, { date }) };
    }
    if (status === "trial" && price) {
      return { title, detail: t("entitlements.status.trial.priced", { date, price }) };
    }
    if (status === "expired" && date) {
      return { title, detail: t("entitlements.status.expired.dated", { date }) };
    }
    return { title, detail: t(`entitlements.status.${status}.detail`, { date }) };
  }

  const beside = isGranted ? entitlement.besideGrant : undefined;
  const purchaseStatus = entitlement && purchaseStatusOf(entitlement);
  return {
    ...describe(entitlement?.status ?? "unknown", entitlement?.expiresAt),
    /** The subscription that goes on beside a grant, and may charge or need fixing. */
    besideGrant:
      beside && isSubscribed(beside.status)
        ? { ...describe(beside.status, beside.expiresAt), tone: STATUS_TONES[beside.status] }
        : null,
    /** What to call the way to the store. */
    storeLabel: t(
      purchaseStatus === "grace" || purchaseStatus === "on_hold"
        ? "entitlements.fixPayment"
        : "entitlements.manage",
    ),
  };
}
