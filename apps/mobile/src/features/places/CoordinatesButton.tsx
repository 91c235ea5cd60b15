import type { LatLng } from "@rtgo/shared";
import Copy from "lucide-react-native/icons/copy";
import { useTranslation } from "react-i18next";
import { copyText } from "../../native";
import { Button, useToast } from "../../ui";
import { useCoordinatesText } from "./use-coordinates-text";

/** Shows where something is. A tap copies it. */
export function CoordinatesButton({ at }: { at: LatLng }) {
  const { t } = useTranslation();
  const toast = useToast();
  const coordinates = useCoordinatesText()(at);

  async function copy() {
    const isCopied = await copyText(coordinates);
    toast({ message: t(isCopied ? "places.copied" : "places.notCopied") });
  }

  return (
    <Button
      icon={Copy}
      label={coordinates}
      aria-label={t("places.copy", { coordinates })}
      variant="secondary"
      onPress={copy}
    />
  );
}
