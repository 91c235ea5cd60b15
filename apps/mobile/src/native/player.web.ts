import type { Playback, PlaybackEvents } from "./audio-types";

/** A browser finds out by trying, and reports it through `onError`. */
export const canPlayAudio = (_fileName: string): boolean => true;

export async function playAudio(uri: string, events: PlaybackEvents): Promise<Playback> {
  const audio = new Audio(uri);
  const subscription = new AbortController();
  const { signal } = subscription;
  audio.addEventListener("timeupdate", () => events.onProgress(audio.currentTime), { signal });
  audio.addEventListener("ended", events.onEnd, { signal });
  audio.addEventListener("error", events.onError, { signal });

  // Safari refuses when a slow download has parted the sound from the tap. A second tap plays it.
  const resume = () =>
    void audio.play().catch((error) => {
      if (error.name === "NotAllowedError" && !signal.aborted) events.onInterrupted();
    });
  resume();
  return {
    pause: () => audio.pause(),
    resume,
    release() {
      subscription.abort();
      audio.pause();
    },
  };
}
