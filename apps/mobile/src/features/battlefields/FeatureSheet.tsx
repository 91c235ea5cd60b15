import { type BattlefieldFeature, placeNameSchema } from "@rtgo/shared";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { CATEGORY_STYLE, CategoryPicker } from "../../map";
import { Button, ButtonRow, Sheet, SheetField } from "../../ui";
import { CoordinatesButton } from "../places";
import { featureAnchor } from "./battlefield-scene";
import { ColorPicker } from "./ColorPicker";

interface FeatureSheetProps {
  feature: BattlefieldFeature;
  onDone(feature: BattlefieldFeature): void;
  /** Absent for a feature that has only just been drawn. */
  onDelete?(feature: BattlefieldFeature): void;
  onMove?(feature: BattlefieldFeature): void;
  onClose(): void;
}

export function FeatureSheet({ feature, onDone, onDelete, onMove, onClose }: FeatureSheetProps) {
  const { t } = useTranslation();
  const [name, setName] = useState(feature.name);
  const [category, setCategory] = useState(feature.category);
  // A new feature takes its category's colour until one is picked.
  const [pickedColor, setColor] = useState(onDelete && feature.color);
  const color = pickedColor ?? CATEGORY_STYLE[category].color;
  const [tried, setTried] = useState(false);
  const parsedName = placeNameSchema.safeParse(name);

  function finish(next: (feature: BattlefieldFeature) => void) {
    setTried(true);
    if (parsedName.success) next({ ...feature, name: parsedName.data, category, color });
  }

  return (
    <Sheet
      open
      title={t(`battlefields.feature.${onDelete ? "edit" : "new"}.${feature.kind}`)}
      onClose={onClose}
    >
      <SheetField
        label={t("map.placeName")}
        value={name}
        onChangeText={setName}
        returnKeyType="done"
        error={tried && !parsedName.success ? t("map.placeNameError") : undefined}
      />
      <CategoryPicker value={category} onChange={setCategory} />
      <ColorPicker value={color} onChange={setColor} />
      <CoordinatesButton at={featureAnchor(feature)} />
      {onMove && (
        <Button
          label={t(
            feature.kind === "point" ? "battlefields.move.point" : "battlefields.move.corner",
          )}
          variant="secondary"
          onPress={() => finish(onMove)}
        />
      )}
      <ButtonRow>
        {onDelete && (
          <Button
            label={t("common.delete")}
            variant="plainDanger"
            onPress={() => onDelete(feature)}
          />
        )}
        <Button label={t("common.done")} onPress={() => finish(onDone)} />
      </ButtonRow>
    </Sheet>
  );
}
