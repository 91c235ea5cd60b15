import type { GameId } from "@rtgo/shared";
import Lock from "lucide-react-native/icons/lock";
import Radio from "lucide-react-native/icons/radio";
import { useTranslation } from "react-i18next";
import { Button } from "../../ui";
import { useLocked } from "../entitlements";
import { useJoin } from "./use-join";

export function JoinButton({ gameId }: { gameId: GameId }) {
  const { t } = useTranslation();
  const join = useJoin(gameId);
  const locked = useLocked();
  return (
    <Button
      label={t("games.join")}
      variant="success"
      icon={locked ? Lock : Radio}
      accessibilityHint={locked ? t("entitlements.locked") : undefined}
      onPress={join}
    />
  );
}
