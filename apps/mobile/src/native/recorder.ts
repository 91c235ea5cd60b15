import {
  getRecordingPermissionsAsync,
  type RecordingOptions,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
} from "expo-audio";
import { File } from "expo-file-system";
import { useMemo } from "react";
import { VOICE_BITS_PER_SECOND, type VoiceRecorder } from "./audio-types";
import { isAllowed } from "./permission";

// AAC in MP4 on both phones. The low-quality preset gives AMR on Android, which iOS can't play.
const SPEECH: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  sampleRate: 22_050,
  bitRate: VOICE_BITS_PER_SECOND,
};

// Both fields every time: iOS resets those left out, and plays through the earpiece while it may record.
const allowRecording = (allowsRecording: boolean) =>
  setAudioModeAsync({ allowsRecording, playsInSilentMode: true });

export function useVoiceRecorder(): VoiceRecorder {
  const recorder = useAudioRecorder(SPEECH);
  return useMemo(
    () => ({
      async start() {
        if (!(await isAllowed(getRecordingPermissionsAsync, requestRecordingPermissionsAsync)))
          return false;
        await allowRecording(true);
        // Given its options again, it writes a new file and not over the last one.
        await recorder.prepareToRecordAsync(SPEECH);
        recorder.record();
        return true;
      },
      async stop() {
        try {
          await recorder.stop();
        } finally {
          await allowRecording(false);
        }
        if (!recorder.uri) throw new Error("The recorder wrote no file.");
        return { uri: recorder.uri, name: "voice.m4a", type: "audio/mp4" };
      },
      discard({ uri }) {
        const file = new File(uri);
        if (file.exists) file.delete();
      },
    }),
    [recorder],
  );
}
