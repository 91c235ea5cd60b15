import { LIMITS } from "@rtgo/shared";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { formatSeconds } from "../../format";
import { makeStyles, radius, space, target, textScale, useTheme } from "../../theme";
import { Button, Text } from "../../ui";
import type { Grip } from "./RecordButton";
import type { VoiceTake } from "./voice-take";

export function RecordingStatus({ take, grip }: { take: VoiceTake; grip: Grip }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { phase, seconds } = useStore(take.store);
  const cancelling = grip === "cancelling";
  return (
    <View style={[styles.status, cancelling && styles.cancelling]}>
      <View
        accessible
        role="img"
        aria-label={t(phase === "stopped" ? "chat.record.stopped" : "chat.record.recording")}
        style={[styles.dot, phase === "recording" ? styles.live : styles.still]}
      />
      <Text maxFontSizeMultiplier={textScale.chrome} role="timer" bold style={styles.timer}>
        {t("chat.record.timer", {
          elapsed: formatSeconds(Math.floor(seconds)),
          limit: formatSeconds(LIMITS.voiceSeconds),
        })}
      </Text>
      {grip === "none" ? (
        <Button
          variant="plainDanger"
          size="small"
          label={t("common.cancel")}
          aria-label={t("chat.record.cancel")}
          onPress={take.cancel}
        />
      ) : (
        <View style={styles.hint}>
          {!cancelling && <ChevronLeft size={16} color={colors.mutedText} />}
          <Text
            maxFontSizeMultiplier={textScale.chrome}
            variant="secondary"
            color={cancelling ? "errorText" : "mutedText"}
          >
            {t(cancelling ? "chat.record.releaseToCancel" : "chat.record.slide")}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  status: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    columnGap: space.sm,
    minHeight: target.button,
    paddingLeft: space.lg,
    borderRadius: radius.composer,
    backgroundColor: colors.pressed,
    userSelect: "none",
  },
  cancelling: { backgroundColor: colors.errorGround },
  dot: { width: 10, height: 10 },
  live: { borderRadius: radius.round, backgroundColor: colors.danger },
  still: { backgroundColor: colors.mutedText },
  timer: { flexGrow: 1, fontVariant: ["tabular-nums"] },
  hint: { flexDirection: "row", alignItems: "center", marginRight: space.lg },
}));
