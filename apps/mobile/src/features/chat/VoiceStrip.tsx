import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import VolumeOff from "lucide-react-native/icons/volume-off";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { useStore } from "zustand";
import { useAccount } from "../../client-context";
import { formatSeconds } from "../../format";
import { canPlayAudio, voiceFiles } from "../../native";
import { makeStyles, radius, space, target, useTheme } from "../../theme";
import { Pressable, Text, useErrorText } from "../../ui";
import type { VoiceContent } from "./rows";
import type { VoicePlayer } from "./use-voice-player";

export function VoiceStrip(props: { id: string; voice: VoiceContent; player: VoicePlayer }) {
  const { id, voice, player } = props;
  const { t } = useTranslation();
  const { api } = useAccount();
  const { colors } = useTheme();
  const styles = useStyles();
  const errorText = useErrorText();
  const state = useStore(player.store, (states) => states[id]);

  if (state?.status === "unplayable" || ("audioKey" in voice && !canPlayAudio(voice.audioKey))) {
    return (
      <View role="alert" style={styles.strip}>
        <VolumeOff size={20} color={colors.secondaryText} />
        <Text variant="secondary" color="secondaryText" style={styles.grow}>
          {t("chat.voice.unplayable")}
        </Text>
      </View>
    );
  }

  const locate = () =>
    "audioKey" in voice
      ? voiceFiles.downloadedUri(voice.audioKey, () =>
          api.getMedia({ params: { key: voice.audioKey } }),
        )
      : voiceFiles.recordingUri(voice.recording);
  const playing = state?.status === "playing";
  const seconds = state && "seconds" in state ? Math.min(state.seconds, voice.durationS) : null;
  const Icon = playing ? Pause : Play;

  return (
    <>
      <Pressable
        role="button"
        aria-label={
          playing ? t("chat.voice.pause") : t("chat.voice.play", { count: voice.durationS })
        }
        aria-busy={state?.status === "loading"}
        onPress={() => player.toggle(id, locate)}
        style={({ pressed }) => [styles.strip, pressed && styles.pressed]}
      >
        <View style={styles.disc}>
          {state?.status === "loading" ? (
            <ActivityIndicator aria-hidden color={colors.onFill} />
          ) : (
            <Icon size={16} color={colors.onFill} fill={colors.onFill} />
          )}
        </View>
        <View style={styles.track}>
          <View style={[styles.played, { flex: (seconds ?? 0) / Math.max(1, voice.durationS) }]} />
        </View>
        <Text variant="secondary" color="secondaryText" style={styles.time}>
          {formatSeconds(seconds ?? voice.durationS)}
        </Text>
      </Pressable>
      {state?.status === "failed" && (
        <Text role="alert" variant="secondary" color="errorText">
          {errorText(state.error)}
        </Text>
      )}
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  strip: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    maxWidth: 280,
    minHeight: target.button,
    marginVertical: 2,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.field,
    backgroundColor: colors.pressed,
  },
  pressed: { opacity: 0.7 },
  grow: { flex: 1 },
  disc: {
    width: 32,
    height: 32,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
  track: {
    flex: 1,
    flexDirection: "row",
    height: 4,
    overflow: "hidden",
    borderRadius: radius.round,
    backgroundColor: colors.outline,
  },
  played: { backgroundColor: colors.accentText },
  time: { fontVariant: ["tabular-nums"] },
}));
