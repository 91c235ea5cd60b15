import { useTranslation } from "react-i18next";
import { useAccount } from "../../client-context";
import { useToast } from "../../ui";

/** Turns sharing off, and says whether the team knows yet. */
export function useStopSharing() {
  const { t } = useTranslation();
  const toast = useToast();
  const { live } = useAccount();
  return async () => {
    await live.setSharing(false);
    const arrived = await live.pauseArrives();
    if (live.sharing.getState().on) return;
    toast({ message: t(arrived ? "live.sharing.stopped" : "live.sharing.stoppedUnsent") });
  };
}
