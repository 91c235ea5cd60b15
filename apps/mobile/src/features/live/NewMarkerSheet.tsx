import { type Category, type LatLng, placeNameSchema } from "@rtgo/shared";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { useAccount } from "../../client-context";
import { CategoryPicker } from "../../map";
import { vibrate } from "../../native";
import { Button, Sheet, SheetField, useErrorText, useToast } from "../../ui";
import { CoordinatesButton } from "../places";
import { awayText, joinFacts, type LiveSheetBase, PointCompassButton } from "./sheet-parts";

interface NewMarkerSheetProps extends LiveSheetBase {
  at: LatLng;
  onPointCompass(): void;
  onEnterCoordinates(): void;
}

export function NewMarkerSheet(props: NewMarkerSheetProps) {
  const { at, from, onClose, onPointCompass, onEnterCoordinates } = props;
  const { t } = useTranslation();
  const toast = useToast();
  const errorText = useErrorText();
  const { live } = useAccount();
  const [category, setCategory] = useState<Category>("rally");
  const [typed, setTyped] = useState("");
  const placed = useRef(false);
  // Typing is hard in gloves, so the category can stand for the name.
  const fallback = t(`map.categories.${category}`);
  const name = placeNameSchema.safeParse(typed.trim() || fallback);

  function place() {
    if (!name.success || placed.current) return;
    placed.current = true;
    onClose();
    vibrate("success");
    live
      .addMarker({ ...at, category, name: name.data })
      .catch((error) => toast({ message: errorText(error) }));
  }

  return (
    <Sheet
      open
      title={joinFacts(t("live.marker.newTitle"), awayText(from, at, t))}
      onClose={onClose}
    >
      <CoordinatesButton at={at} />
      <CategoryPicker value={category} onChange={setCategory} />
      <SheetField
        label={t("map.placeName")}
        placeholder={fallback}
        value={typed}
        onChangeText={setTyped}
        returnKeyType="done"
        onSubmitEditing={place}
        error={name.success ? undefined : t("map.placeNameError")}
      />
      <Button label={t("live.marker.place")} size="large" onPress={place} />
      <PointCompassButton variant="secondary" onPress={onPointCompass} />
      <Button label={t("live.enterCoordinates")} variant="plain" onPress={onEnterCoordinates} />
    </Sheet>
  );
}
