import { type Clock, LIMITS, SECOND } from "@rtgo/shared";
import { createStore } from "zustand/vanilla";
import type { LocalFile, VoiceRecorder } from "../../native";

interface TakeState {
  /** `stopped` holds audio that waits for Send or Cancel. */
  phase: "idle" | "starting" | "recording" | "stopped";
  seconds: number;
}

type TakeProblem = "denied" | "failed" | "tooShort";

interface TakeOptions {
  recorder: VoiceRecorder;
  clock: Pick<Clock, "elapsed" | "after">;
  onRecorded(file: LocalFile, durationS: number): Promise<void>;
  onProblem(problem: TakeProblem): void;
}

export type VoiceTake = ReturnType<typeof createVoiceTake>;

const MIN_DURATION_S = 0.5;
const TICK_MS = 200;
const IDLE: TakeState = { phase: "idle", seconds: 0 };

/** Records one voice message at a time. Nothing is sent until `send`, not even at the limit. */
export function createVoiceTake({ recorder, clock, onRecorded, onProblem }: TakeOptions) {
  const store = createStore<TakeState>(() => IDLE);
  let startedAt = 0;
  let cancelTick = () => {};
  let audio: Promise<LocalFile | null> = Promise.resolve(null);
  let attempt = 0;

  const phase = () => store.getState().phase;
  const recordedS = () => Math.min(LIMITS.voiceSeconds, (clock.elapsed() - startedAt) / SECOND);
  const discard = (file: LocalFile | null) => void (file && recorder.discard(file));

  function tick() {
    const seconds = recordedS();
    if (seconds >= LIMITS.voiceSeconds) return stop();
    store.setState({ seconds });
    cancelTick = clock.after(TICK_MS, tick);
  }

  function stop() {
    if (phase() !== "recording") return;
    cancelTick();
    store.setState({ phase: "stopped", seconds: recordedS() });
    audio = recorder.stop().catch(() => null);
  }

  /** The finished audio, or nothing where recording had not begun. */
  function close() {
    stop();
    const take = phase() === "stopped" ? { audio, seconds: store.getState().seconds } : undefined;
    attempt += 1;
    store.setState(IDLE);
    return take;
  }

  async function begin(mine: number) {
    const allowed = await recorder.start().catch(() => null);
    if (mine !== attempt) {
      // Given up while the microphone, or its permission prompt, was opening.
      if (allowed) discard(await recorder.stop().catch(() => null));
      else if (allowed === false) onProblem("denied");
    } else if (allowed) {
      startedAt = clock.elapsed();
      store.setState({ phase: "recording" });
      tick();
    } else {
      close();
      onProblem(allowed === false ? "denied" : "failed");
    }
    return null;
  }

  return {
    store,
    stop,
    start() {
      if (phase() !== "idle") return;
      store.setState({ phase: "starting" });
      const mine = attempt;
      // There is one microphone, so the take before must have let go of it.
      audio = audio.then(() => begin(mine));
    },
    cancel: () => void close()?.audio.then(discard),
    async send() {
      const take = close();
      if (!take) return;
      const file = await take.audio;
      if (take.seconds < MIN_DURATION_S) {
        discard(file);
        return onProblem("tooShort");
      }
      if (!file) return onProblem("failed");
      await onRecorded(file, Math.max(1, Math.round(take.seconds))).catch(() =>
        onProblem("failed"),
      );
    },
  };
}
