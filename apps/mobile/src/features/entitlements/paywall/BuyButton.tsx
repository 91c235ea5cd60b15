import type { PlanOffer } from "@rtgo/client";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useAccount } from "../../../client-context";
import { formatDate } from "../../../format";
import { textScale } from "../../../theme";
import { Button, Text } from "../../../ui";

/** Says what will be charged and when, right above the button that agrees to it. */
export function BuyButton({ offer }: { offer: PlanOffer }) {
  const { t } = useTranslation();
  const { checkout } = useAccount().gate;
  const state = useStore(checkout.store);
  const working = state.step === "atStore" || state.step === "activating";
  const terms = {
    price: offer.price.text,
    months: offer.months,
    date: formatDate(offer.firstChargeAt),
  };
  const hasTrial = offer.trialMonths > 0;
  const label = t(`entitlements.offer.${hasTrial ? "startTrial" : "subscribe"}`, terms);
  return (
    <>
      <Text
        center
        variant="secondary"
        color="secondaryText"
        maxFontSizeMultiplier={textScale.chrome}
      >
        {t(`entitlements.offer.${hasTrial ? "chargedLater" : "chargedNow"}`, terms)}
      </Text>
      <Button
        label={state.step === "failed" && state.errand === "purchase" ? t("common.retry") : label}
        busy={working && state.errand === "purchase"}
        disabled={working && state.errand === "restore"}
        onPress={() => void checkout.buy(offer.id)}
      />
    </>
  );
}
