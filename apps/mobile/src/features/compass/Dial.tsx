import { shortestTurnTo } from "@rtgo/shared";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Animated, Platform, StyleSheet, Text, View } from "react-native";
import Svg, { Line, Path } from "react-native-svg";
import { makeStyles, radius, useTheme } from "../../theme";

const SIZE = 112;
const TICKS_DEG = [45, 90, 135, 180, 225, 270, 315];
const TURN_MS = 180;

function Turned({ toDeg, children }: { toDeg: number; children: ReactNode }) {
  const wound = useRef(toDeg);
  const [angle] = useState(() => new Animated.Value(toDeg));
  useEffect(() => {
    wound.current = shortestTurnTo(wound.current, toDeg);
    const useNativeDriver = Platform.OS !== "web";
    Animated.timing(angle, { toValue: wound.current, duration: TURN_MS, useNativeDriver }).start();
  }, [angle, toDeg]);
  const rotate = angle.interpolate({ inputRange: [0, 360], outputRange: ["0deg", "360deg"] });
  const turn = { transform: [{ rotate }] };
  return <Animated.View style={[StyleSheet.absoluteFill, turn]}>{children}</Animated.View>;
}

export function DialFace({ label, children }: { label?: string; children: ReactNode }) {
  return (
    <View accessible role="img" aria-label={label} aria-hidden={!label} style={useStyles().face}>
      {children}
    </View>
  );
}

/** Both angles are clockwise from the top of the screen. */
export function Dial(props: { label: string; northDeg: number; arrowDeg: number }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <DialFace label={props.label}>
      <Turned toDeg={props.northDeg}>
        <Svg width={SIZE} height={SIZE} viewBox="-56 -56 112 112">
          {TICKS_DEG.map((degrees) => (
            <Line
              key={degrees}
              y1={-52}
              y2={-45}
              stroke={colors.outline}
              strokeWidth={2}
              transform={`rotate(${degrees})`}
            />
          ))}
        </Svg>
        <Text allowFontScaling={false} style={styles.north}>
          {t("compass.points.n")}
        </Text>
      </Turned>
      <Turned toDeg={props.arrowDeg}>
        <Svg testID="compass-arrow" width={SIZE} height={SIZE} viewBox="-56 -56 112 112">
          <Path d="M0 -38 L23 29 L0 16 L-23 29 Z" fill={colors.accentText} />
        </Svg>
      </Turned>
    </DialFace>
  );
}

const useStyles = makeStyles((colors) => ({
  face: {
    width: SIZE,
    height: SIZE,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radius.round,
    backgroundColor: colors.pressed,
  },
  north: {
    position: "absolute",
    top: 1,
    alignSelf: "center",
    fontSize: 13,
    fontWeight: "700",
    color: colors.errorText,
  },
}));
