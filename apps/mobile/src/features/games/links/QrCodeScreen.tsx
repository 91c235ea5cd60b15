import Unlink from "lucide-react-native/icons/unlink";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";
import { useScreenAwake } from "../../../native";
import { type ScreenProps, useHeader } from "../../../navigation";
import { EmptyState, Loaded, Screen, Text } from "../../../ui";
import { useKnownGame } from "../use-game";
import { qrPath } from "./qr-path";
import { useGameLink } from "./use-game-link";

/** Black on white in both themes, since some scanners read nothing else. */
function QrCode({ text, label }: { text: string; label: string }) {
  const { size, path } = useMemo(() => qrPath(text), [text]);
  return (
    <View accessible role="img" aria-label={label} style={styles.code}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${size} ${size}`}>
        <Rect width={size} height={size} fill="#ffffff" />
        <Path d={path} fill="#000000" />
      </Svg>
    </View>
  );
}

export function QrCodeScreen({ route }: ScreenProps<"QrCode">) {
  const { t } = useTranslation();
  const { gameId } = route.params;
  const { query, link } = useGameLink(gameId);
  const title = useKnownGame(gameId).game?.title ?? "";
  useHeader(t("links.share.code"));
  useScreenAwake();

  return (
    <Screen padded>
      <Loaded query={query}>
        {() =>
          link ? (
            <>
              <QrCode text={link.url} label={t("links.share.codeLabel", { title })} />
              <Text role="heading" variant="title" center>
                {title}
              </Text>
              <Text color="secondaryText" center>
                {t(link.autoApprove ? "links.share.scanOpen" : "links.share.scan")}
              </Text>
            </>
          ) : (
            <EmptyState icon={Unlink} title={t("links.share.turnOff.done")} />
          )
        }
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ code: { width: "100%", aspectRatio: 1 } });
