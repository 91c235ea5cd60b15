import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { cameraFitting, SceneMap } from "../../map";
import { makeStyles, radius } from "../../theme";
import {
  battlefieldExtent,
  type BattlefieldLayout,
  featurePin,
  featureShapes,
} from "./battlefield-scene";

const PADDING = { top: 16, right: 32, bottom: 28, left: 32 };

/** A still picture of a battlefield. Touches pass through it, so the page around it scrolls. */
export function BattlefieldPreview({ battlefield }: { battlefield: BattlefieldLayout }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { scene, camera } = useMemo(
    () => ({
      scene: {
        shapes: featureShapes(battlefield.features),
        places: battlefield.features.map((feature) => ({
          ...featurePin(feature, t),
          symbol: { kind: "place", category: feature.category, small: true } as const,
        })),
      },
      camera: { ...cameraFitting(battlefieldExtent(battlefield)), padding: PADDING },
    }),
    [battlefield, t],
  );
  return (
    <View testID="battlefield-preview" style={styles.frame}>
      <SceneMap scene={scene} camera={camera} interactive={false} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: {
    height: 280,
    overflow: "hidden",
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.border,
    pointerEvents: "none",
  },
}));
