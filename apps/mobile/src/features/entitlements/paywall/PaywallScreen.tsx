import { mayBuy, offerOf, purchaseStatusOf, type CheckoutState } from "@rtgo/client";
import type { PlanId } from "@rtgo/shared";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { useAccount } from "../../../client-context";
import { useHeader, type ScreenProps } from "../../../navigation";
import { space } from "../../../theme";
import { Banner, Button, Screen, Text } from "../../../ui";
import { CheckoutBanner } from "../CheckoutBanner";
import { PURPOSES } from "../intent";
import { useEntitlement, useShop } from "../use-entitlement";
import { useOpenStore } from "../use-links";
import { STATUS_TONES, useStatusText } from "../use-status-text";
import { Benefits } from "./Benefits";
import { BuyButton } from "./BuyButton";
import { PlanPicker } from "./PlanPicker";
import { ShopState } from "./ShopState";
import { SmallPrint } from "./SmallPrint";
import { TestStoreLink } from "./TestStoreLink";
import { useCloseOnAccess } from "./use-close-on-access";

const TEST_STORE_LINK = <TestStoreLink />;

/** News goes above the button, where it is seen however far the page is scrolled. */
function hasNews(state: CheckoutState): boolean {
  if (state.step === "activating") return state.delayed;
  if (state.step === "settled") return state.errand === "restore" && !state.active;
  return state.step !== "idle" && state.step !== "atStore";
}

export function PaywallScreen({ route }: ScreenProps<"Paywall">) {
  const { t } = useTranslation();
  const { gate, clock } = useAccount();
  const entitlement = useEntitlement();
  const checkout = useStore(gate.checkout.store);
  const shop = useShop();
  const { title, detail, besideGrant, storeLabel } = useStatusText(entitlement, shop.data?.plans);
  const openStore = useOpenStore();
  const [chosenId, choose] = useState<PlanId>();
  useCloseOnAccess();

  useHeader(t("entitlements.title"), TEST_STORE_LINK);

  const purpose = PURPOSES.find((each) => each === route.params?.to) ?? "browse";
  const status = entitlement?.status ?? "never";
  const awaitsServer = checkout.step === "activating" && checkout.delayed;
  const selling = mayBuy(entitlement) && !awaitsServer;
  const offers = shop.data?.plans?.map((plan) => offerOf(plan, entitlement, clock.now())) ?? [];
  const chosen = offers.find(({ id }) => id === chosenId) ?? offers[0];
  const isNewcomer = selling && status === "never";
  const isPending = entitlement && purchaseStatusOf(entitlement) === "pending";
  const news = hasNews(checkout);

  const footer = selling
    ? chosen && <BuyButton offer={chosen} />
    : !awaitsServer && !isPending && <Button label={storeLabel} onPress={openStore} />;

  return (
    <Screen
      padded
      footer={
        (footer || (news && !awaitsServer)) && (
          <>
            {news && <CheckoutBanner />}
            {footer}
          </>
        )
      }
    >
      <View style={{ gap: space.xs }}>
        <Text role="heading" variant="heading">
          {t(`entitlements.${selling ? "heading" : "waitingHeading"}.${purpose}`)}
        </Text>
        {isNewcomer && <Text color="secondaryText">{t("entitlements.pitch")}</Text>}
      </View>
      {awaitsServer && <CheckoutBanner />}
      {status !== "never" && !awaitsServer && (
        <Banner tone={STATUS_TONES[status]} title={title} message={detail} />
      )}
      {besideGrant && !awaitsServer && (
        <Banner tone={besideGrant.tone} title={besideGrant.title} message={besideGrant.detail} />
      )}
      {(isNewcomer || !selling) && <Benefits />}
      {selling &&
        (chosen ? (
          <PlanPicker offers={offers} chosen={chosen.id} onChoose={choose} />
        ) : (
          <ShopState shop={shop} />
        ))}
      <SmallPrint selling={selling && chosen !== undefined} />
    </Screen>
  );
}
