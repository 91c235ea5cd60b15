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

export function StatusChips({ teammate }: { teammate: Teammate }) {
  const { t } = useTranslation();
  if (!isPlaced(teammate)) return <Chip label={t("live.player.absent")} />;
  const { icon, tone } = LOOKS[teammate.presence];
  return (
    <>
      <Chip label={stateWord(teammate, t)} icon={teammate.moving ? Navigation : icon} tone={tone} />
      {teammate.lowBattery && (
        <Chip
          label={t("live.player.lowBattery", { percent: teammate.position.batteryPct ?? 0 })}
          icon={BatteryLow}
          tone="danger"
          solid
        />
      )}
    </>
  );
}
