import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { z } from "zod";
import { useAccount } from "../../client-context";
import { hasBackgroundLocation } from "../../native";
import { useConfirm } from "../../ui";

const ASKED_RECORD = "live/background-asked";

/** Offers background location with its battery warning, once. After that it is on the Account tab. */
export function useBackgroundAsk() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { live, records, device, report } = useAccount();
  const isMissing = useStore(live.sharing, ({ on, permission }) => on && !permission?.background);

  useEffect(() => {
    if (!hasBackgroundLocation || !isMissing || records.read(ASKED_RECORD, z.boolean())) return;
    void records.write(ASKED_RECORD, true);
    confirm({
      title: t("live.background.title"),
      message: t("live.background.message"),
      confirmLabel: t("live.background.allow"),
      cancelLabel: t("live.background.decline"),
    })
      .then((allowed) => (allowed ? device.location.askBackground() : undefined))
      .catch(report);
  }, [isMissing, records, device, confirm, report, t]);
}
