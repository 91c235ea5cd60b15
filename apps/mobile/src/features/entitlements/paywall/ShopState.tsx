import { NoConnection } from "@rtgo/client";
import { useTranslation } from "react-i18next";
import { useMe } from "../../../client-context";
import { Banner, LoadingState, useErrorText } from "../../../ui";
import type { useShop } from "../use-entitlement";

/** Stands where the plans would be, and says why there are none. */
export function ShopState({ shop }: { shop: ReturnType<typeof useShop> }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { username } = useMe();
  if (shop.data && !shop.data.plans) {
    return (
      <Banner
        title={t("entitlements.offer.unavailable")}
        message={t("entitlements.offer.askOperator", { username: username ?? "" })}
      />
    );
  }
  if (shop.isFetching) return <LoadingState />;
  return (
    <Banner
      tone="danger"
      title={t("entitlements.offer.failed")}
      message={
        shop.error instanceof NoConnection
          ? errorText(shop.error)
          : t("entitlements.checkout.storeSilent")
      }
      action={{ label: t("common.retry"), onPress: () => void shop.refetch() }}
    />
  );
}
