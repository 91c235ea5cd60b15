import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";
import { formatDistance } from "../format";
import { type MapPalette, withOpacity } from "./palette";
import { metresPerPoint, scaleStepM, type Viewport } from "./viewport";

export function ScaleBar({ viewport, palette }: { viewport: Viewport; palette: MapPalette }) {
  const { t } = useTranslation();
  const metres = scaleStepM(viewport);
  const distance = formatDistance(metres);
  const look = {
    width: metres / metresPerPoint(viewport),
    borderColor: palette.ink,
    backgroundColor: withOpacity(palette.casing, 0.7),
  };
  return (
    <View role="img" aria-label={t("map.scale", { distance })} style={[styles.bar, look]}>
      <Text
        allowFontScaling={false}
        numberOfLines={1}
        style={[styles.text, { color: palette.ink }]}
      >
        {distance}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderWidth: 2, borderTopWidth: 0, alignItems: "center" },
  text: { fontSize: 12, lineHeight: 16, fontWeight: "700" },
});
