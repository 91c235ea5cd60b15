import WifiOff from "lucide-react-native/icons/wifi-off";
import { use, useSyncExternalStore } from "react";
import { useTranslation } from "react-i18next";
import { AccountContext, useClient, useOffline } from "../client-context";
import { Strip } from "../ui";

/** Signed in, the socket knows whether the server answers. Before that there is only the system's word. */
export function OfflineStrip() {
  return use(AccountContext) ? <WhenDisconnected /> : <WhenWithoutNetwork />;
}

function WhenDisconnected() {
  return useOffline() && <Offline />;
}

function WhenWithoutNetwork() {
  const { network } = useClient().device;
  return !useSyncExternalStore(network.onChange, network.current) && <Offline />;
}

function Offline() {
  const { t } = useTranslation();
  return <Strip fill="warning" icon={WifiOff} message={t("common.offline")} />;
}
