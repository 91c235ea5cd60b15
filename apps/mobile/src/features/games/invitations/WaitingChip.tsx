import { SECOND } from "@rtgo/shared";
import Clock from "lucide-react-native/icons/clock";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useOffline } from "../../../client-context";
import { Chip } from "../../../ui";

/** With good signal an answer is sent so soon that the chip would only flicker. */
export function WaitingChip() {
  const { t } = useTranslation();
  const offline = useOffline();
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), SECOND);
    return () => clearTimeout(timer);
  }, []);
  if (!offline && !slow) return null;
  return <Chip tone="warning" icon={Clock} label={t("common.waitingToSend")} />;
}
