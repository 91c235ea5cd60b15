import { type Battlefield, distanceM, type LatLng, type Place } from "@rtgo/shared";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MapButtons, SceneMap } from "../../../map";
import { space } from "../../../theme";
import { Button, Text } from "../../../ui";
import { featurePin, featureShapes, meetingPin, useEditorCamera } from "../../battlefields";

/** Moved farther than this, the pin is no longer at the place that it was named after. */
const SAME_PLACE_M = 1500;

interface MeetingPointMapProps {
  opensOn: Place | null;
  battlefield: Battlefield | undefined;
  onChoose(place: Place): void;
}

export function MeetingPointMap({ opensOn, battlefield, onChoose }: MeetingPointMapProps) {
  const { t } = useTranslation();
  const [place, setPlace] = useState(opensOn);
  const { camera, setCamera, goToMyLocation } = useEditorCamera(
    opensOn ? { centerLat: opensOn.lat, centerLng: opensOn.lng, features: [] } : battlefield,
  );
  const scene = useMemo(() => {
    const features = battlefield?.features ?? [];
    const pins = features.map((feature) => featurePin(feature, t));
    return {
      shapes: featureShapes(features),
      places: place ? [meetingPin(place, t), ...pins] : pins,
    };
  }, [battlefield, place, t]);

  function moveTo({ lat, lng }: LatLng) {
    const keepsName = opensOn && distanceM(opensOn, { lat, lng }) < SAME_PLACE_M;
    setPlace({ label: keepsName ? opensOn.label : t("games.meeting.unnamed"), lat, lng });
  }

  return (
    <>
      <SceneMap scene={scene} camera={camera} onPress={moveTo}>
        <MapButtons
          onCamera={setCamera}
          actions={[
            { icon: LocateFixed, label: t("battlefields.myLocation"), onPress: goToMyLocation },
          ]}
        />
      </SceneMap>
      <View style={styles.footer}>
        <Text variant="secondary" color="secondaryText">
          {t("games.meeting.tapMap")}
        </Text>
        <Button
          label={t("games.meeting.confirm")}
          disabled={!place}
          onPress={() => place && onChoose(place)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
});
