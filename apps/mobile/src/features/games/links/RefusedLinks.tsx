import type { ErrorBody } from "@rtgo/shared";
import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";
import { useStore } from "zustand";
import { useAccount } from "../../../client-context";
import { Banner, useErrorText } from "../../../ui";

export function RefusedLinks({ token, style }: { token?: string; style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const { links } = useAccount();
  const errorText = useErrorText();

  function explain(error: ErrorBody) {
    if (error.code === "not_found") return t("links.dead.message");
    return error.code === "invitation_removed" ? t("links.keptOut") : errorText(error);
  }

  return useStore(links.refused)
    .filter((refusal) => !token || refusal.token === token)
    .map((refusal) => (
      <Banner
        key={refusal.token}
        tone="danger"
        title={t("links.refused", { title: refusal.gameTitle })}
        message={explain(refusal.error)}
        style={style}
        action={{ label: t("common.dismiss"), onPress: () => links.dismissRefusal(refusal.token) }}
      />
    ));
}
