import { useEffect, useState } from "react";
import { createStore } from "zustand/vanilla";
import { type Playback, playAudio } from "../../native";

type VoiceState =
  | { status: "loading" | "unplayable" }
  | { status: "playing" | "paused"; seconds: number }
  | { status: "failed"; error: unknown };

export type VoicePlayer = ReturnType<typeof createVoicePlayer>;

/** One message sounds at a time, and goes on when its row scrolls out of the list. */
function createVoicePlayer() {
  const store = createStore<Record<string, VoiceState | undefined>>(() => ({}));
  let current: { id: string; playback?: Playback } | undefined;

  function stop(leaving?: VoiceState) {
    if (!current) return;
    current.playback?.release();
    store.setState({ [current.id]: leaving });
    current = undefined;
  }

  function change(id: string, to: { status?: "playing" | "paused"; seconds?: number }) {
    const state = store.getState()[id];
    if (state && "seconds" in state) store.setState({ [id]: { ...state, ...to } });
  }

  async function start(id: string, locate: () => Promise<string>) {
    stop();
    const mine: NonNullable<typeof current> = { id };
    current = mine;
    store.setState({ [id]: { status: "loading" } });
    try {
      const uri = await locate();
      if (current !== mine) return;
      store.setState({ [id]: { status: "playing", seconds: 0 } });
      mine.playback = await playAudio(uri, {
        onProgress: (seconds) => change(id, { seconds }),
        onInterrupted: () => change(id, { status: "paused" }),
        onEnd: () => stop(),
        onError: () => stop({ status: "unplayable" }),
      });
      if (current !== mine) mine.playback.release();
    } catch (error) {
      if (current === mine) stop({ status: "failed", error });
    }
  }

  return {
    store,
    stop: () => stop(),
    toggle(id: string, locate: () => Promise<string>) {
      if (current?.id !== id) return void start(id, locate);
      if (!current.playback) return stop();
      const wasPlaying = store.getState()[id]?.status === "playing";
      if (wasPlaying) current.playback.pause();
      else current.playback.resume();
      change(id, { status: wasPlaying ? "paused" : "playing" });
    },
  };
}

export function useVoicePlayer(): VoicePlayer {
  const [player] = useState(createVoicePlayer);
  useEffect(() => player.stop, [player]);
  return player;
}
