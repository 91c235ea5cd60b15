import type { GamePhase } from "@rtgo/shared";
import Radio from "lucide-react-native/icons/radio";
import { useTranslation } from "react-i18next";
import { Chip } from "../../ui";

export function PhaseChip({ phase }: { phase: GamePhase }) {
  const { t } = useTranslation();
  if (phase === "planned") return null;
  const label = t(`games.phase.${phase}`);
  if (phase === "live") return <Chip solid tone="success" icon={Radio} label={label} />;
  return <Chip tone={phase === "cancelled" ? "danger" : "neutral"} label={label} />;
}
