import { distanceM, type Place } from "@rtgo/shared";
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
  meetingPin,
} from "./battlefield-scene";

const PADDING = { top: 28, right: 32, bottom: 28, left: 32 };

/** To show a meeting point that is farther away would shrink the battlefield to a dot. */
const MAX_MEETING_DISTANCE_M = 3000;

interface BattlefieldPreviewProps {
  battlefield: BattlefieldLayout;
  meetingPoint?: Place | null;
}

/** A still picture of a battlefield. Touches pass through it, so the page around it scrolls. */
export function BattlefieldPreview({ battlefield, meetingPoint }: BattlefieldPreviewProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { scene, camera } = useMemo(() => {
    const center = { lat: battlefield.centerLat, lng: battlefield.centerLng };
    const near =
      meetingPoint && distanceM(center, meetingPoint) < MAX_MEETING_DISTANCE_M
        ? [meetingPoint]
        : [];
    const features = battlefield.features.map((feature) => ({
      ...featurePin(feature, t),
      symbol: { kind: "place", category: feature.category, small: true } as const,
    }));
    return {
      scene: {
        shapes: featureShapes(battlefield.features),
        places: [...near.map((place) => meetingPin(place, t)), ...features],
      },
      camera: { ...cameraFitting([...battlefieldExtent(battlefield), ...near]), padding: PADDING },
    };
  }, [battlefield, meetingPoint, t]);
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
