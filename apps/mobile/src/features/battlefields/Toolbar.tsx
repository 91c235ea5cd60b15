import { type BattlefieldFeature, FEATURE_KINDS, MIN_VERTICES } from "@rtgo/shared";
import Check from "lucide-react-native/icons/check";
import List from "lucide-react-native/icons/list";
import MapPin from "lucide-react-native/icons/map-pin";
import Pentagon from "lucide-react-native/icons/pentagon";
import Spline from "lucide-react-native/icons/spline";
import Undo from "lucide-react-native/icons/undo-2";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { MapBar } from "../../map";
import { space, textScale } from "../../theme";
import { Text } from "../../ui";
import type { Drawing } from "./use-drawing";
import type { Moving } from "./use-moving";

const TOOL_ICONS = { point: MapPin, path: Spline, area: Pentagon };

interface ToolbarProps {
  drawing: Drawing;
  moving: Moving;
  /** The map is zoomed too far out to draw on. */
  far: boolean;
  onFinish(draft: BattlefieldFeature): void;
  onListFeatures(): void;
}

export function Toolbar({ drawing, moving, far, onFinish, onListFeatures }: ToolbarProps) {
  const { t } = useTranslation();
  const { draft } = drawing;
  const { move } = moving;
  const moveHint = move && (move.corner === undefined ? "pickCorner" : "putDown");
  return (
    <>
      <Text
        aria-live="polite"
        maxFontSizeMultiplier={textScale.chrome}
        variant="secondary"
        color="secondaryText"
        center
        style={styles.hint}
      >
        {t(`battlefields.hints.${moveHint ?? draft?.kind ?? (far ? "far" : "idle")}`)}
      </Text>
      {move ? (
        <MapBar
          buttons={[
            {
              icon: Undo,
              label: t("common.undo"),
              disabled: !moving.canUndo,
              repeatable: true,
              onPress: moving.undo,
            },
            { icon: Check, label: t("common.done"), fill: "accent", onPress: moving.stop },
          ]}
        />
      ) : draft ? (
        <MapBar
          buttons={[
            { icon: X, label: t("common.cancel"), onPress: drawing.stop },
            {
              icon: Undo,
              label: t("common.undo"),
              disabled: draft.coords.length === 0,
              repeatable: true,
              onPress: drawing.undoVertex,
            },
            {
              icon: Check,
              label: t("battlefields.finish"),
              fill: "accent",
              disabled: draft.coords.length < MIN_VERTICES[draft.kind],
              onPress: () => onFinish(draft),
            },
          ]}
        />
      ) : (
        <MapBar
          buttons={[
            ...FEATURE_KINDS.map((kind) => ({
              icon: TOOL_ICONS[kind],
              label: t(`battlefields.kinds.${kind}`),
              onPress: () => drawing.start(kind),
            })),
            { icon: List, label: t("battlefields.features"), onPress: onListFeatures },
          ]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ hint: { paddingHorizontal: space.sm, paddingTop: space.sm } });
