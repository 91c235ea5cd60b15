import type { Game } from "@rtgo/shared";
import Lock from "lucide-react-native/icons/lock";
import Radio from "lucide-react-native/icons/radio";
import { useTranslation } from "react-i18next";
import { Button } from "../../ui";
import { useLocked } from "../entitlements";
import { useJoin } from "./use-join";

export function JoinButton({ game }: { game: Game }) {
  const { t } = useTranslation();
  const { join, sending } = useJoin(game);
  const locked = useLocked();
  return (
    <Button
      label={t(game.state === "live" ? "games.join" : "live.waiting.open")}
      variant="success"
      icon={locked ? Lock : Radio}
      accessibilityHint={locked ? t("entitlements.locked") : undefined}
      busy={sending}
      onPress={join}
    />
  );
}
