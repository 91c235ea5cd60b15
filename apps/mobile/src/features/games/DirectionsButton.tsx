import type { Place } from "@rtgo/shared";
import Navigation from "lucide-react-native/icons/navigation";
import { useTranslation } from "react-i18next";
import { directionsUrl } from "../../native";
import { Button, useOpenUrl } from "../../ui";

export function DirectionsButton({ to }: { to: Place }) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  return (
    <Button
      label={t("games.meeting.directions")}
      accessibilityHint={to.label}
      variant="secondary"
      size="small"
      icon={Navigation}
      onPress={() => openUrl(directionsUrl(to))}
    />
  );
}
