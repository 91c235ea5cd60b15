import { useNavigation } from "@react-navigation/native";
import type { GameId } from "@rtgo/shared";
import Compass from "lucide-react-native/icons/compass";
import MessageSquare from "lucide-react-native/icons/message-square";
import Radio from "lucide-react-native/icons/radio";
import RadioOff from "lucide-react-native/icons/radio-off";
import Users from "lucide-react-native/icons/users";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useAccount } from "../../client-context";
import { MapBar } from "../../map";
import { useToast } from "../../ui";
import { useUnreadCount } from "../chat";
import { useGate } from "../entitlements";
import { useSharingConsent } from "../people";
import type { OpenSheet } from "./LiveSheet";
import { useStopSharing } from "./use-stop-sharing";

interface LiveBarProps {
  gameId: GameId;
  waiting: boolean;
  teamSize: number;
  compassOn: boolean;
  onOpen(sheet: OpenSheet): void;
  onCloseCompass(): void;
}

export const LiveBar = memo(function LiveBar({
  gameId,
  waiting,
  teamSize,
  compassOn,
  onOpen,
  onCloseCompass,
}: LiveBarProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const gate = useGate();
  const toast = useToast();
  const { live, report } = useAccount();
  const sharing = useStore(live.sharing, ({ on }) => on);
  const unread = useUnreadCount(gameId);
  const consent = useSharingConsent(gameId);
  const stopSharing = useStopSharing();

  async function toggleSharing() {
    if (sharing) return stopSharing();
    if (!(await consent.beforeResuming())) return;
    await live.setSharing(true);
    if (!live.sharing.getState().on) toast({ message: t("live.location.viewOnlyMessage") });
  }

  const compass = {
    icon: Compass,
    label: t("live.compass"),
    fill: compassOn ? "accent" : undefined,
    onPress: compassOn ? onCloseCompass : () => onOpen({ kind: "targets" }),
  } as const;
  if (waiting) return <MapBar buttons={[compass]} />;

  return (
    <MapBar
      buttons={[
        {
          icon: Users,
          label: t("live.team", { count: teamSize }),
          onPress: () => onOpen({ kind: "team" }),
        },
        {
          icon: MessageSquare,
          label: t("live.chat"),
          badge: unread,
          onPress: () =>
            gate({ to: "chat", gameId }, () => navigation.navigate("Chat", { gameId })),
        },
        compass,
        {
          icon: sharing ? Radio : RadioOff,
          label: t(sharing ? "live.sharing.on" : "live.sharing.off"),
          fill: sharing ? "success" : undefined,
          onPress: () => toggleSharing().catch(report),
        },
      ]}
    />
  );
});
