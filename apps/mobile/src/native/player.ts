import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { Platform } from "react-native";
import type { Playback, PlaybackEvents } from "./audio-types";

/** Known before any download: iOS decodes no WebM or Ogg, which browsers record. */
export const canPlayAudio = (fileName: string): boolean =>
  Platform.OS !== "ios" || !/\.(webm|ogg)$/.test(fileName);

export async function playAudio(uri: string, events: PlaybackEvents): Promise<Playback> {
  // The user pressed Play, so the silent switch is not what they meant.
  await setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
  const player = createAudioPlayer({ uri }, { updateInterval: 200 });
  let sounding = false;
  const subscription = player.addListener("playbackStatusUpdate", (status) => {
    const stoppedByItself = sounding && !status.playing && !status.isBuffering;
    sounding = status.playing;
    if (status.error) events.onError();
    else if (status.didJustFinish) events.onEnd();
    else if (stoppedByItself) events.onInterrupted();
    else events.onProgress(status.currentTime);
  });
  player.play();
  return {
    pause() {
      sounding = false;
      player.pause();
    },
    resume: () => player.play(),
    release() {
      subscription.remove();
      player.pause();
      player.remove();
      player.release();
    },
  };
}
