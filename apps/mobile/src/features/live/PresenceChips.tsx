import type { PlayerStatus } from "@rtgo/shared";
import BatteryLow from "lucide-react-native/icons/battery-low";
import CircleDot from "lucide-react-native/icons/circle-dot";
import Clock from "lucide-react-native/icons/clock";
import Navigation from "lucide-react-native/icons/navigation";
import Pause from "lucide-react-native/icons/pause";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";
import { Chip } from "../../ui";
import { stateWord } from "./player-pin";
import { isPlaced, type Teammate } from "./team";

const LOOKS = {
  current: { icon: CircleDot, tone: "success" },
  stale: { icon: Clock, tone: "warning" },
  lost: { icon: WifiOff, tone: "danger" },
  paused: { icon: Pause, tone: "neutral" },
} as const;

interface PresenceChipsProps {
  status: Pick<PlayerStatus, "presence" | "moving" | "lowBattery">;
  batteryPct: number | null;
}

export function PresenceChips({ status, batteryPct }: PresenceChipsProps) {
  const { t } = useTranslation();
  const { icon, tone } = LOOKS[status.presence];
  return (
    <>
      <Chip label={stateWord(status, t)} icon={status.moving ? Navigation : icon} tone={tone} />
      {status.lowBattery && batteryPct !== null && (
        <Chip
          label={t("live.player.lowBattery", { percent: batteryPct })}
          icon={BatteryLow}
          tone="danger"
          solid
        />
      )}
    </>
  );
}

export function TeammateChips({ teammate }: { teammate: Teammate }) {
  const { t } = useTranslation();
  if (!isPlaced(teammate)) return <Chip label={t("live.player.absent")} />;
  return <PresenceChips status={teammate} batteryPct={teammate.position.batteryPct} />;
}
