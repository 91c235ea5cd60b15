import type { DownloadedFile, Recordings } from "@rtgo/client";
import type { LocalFile } from "./local-file";

export interface VoiceRecorder {
  /** Asks for the microphone where needed. False when the user does not allow it. */
  start(): Promise<boolean>;
  /** The file is the caller's, to keep or to discard. */
  stop(): Promise<LocalFile>;
  discard(file: LocalFile): void;
}

export interface PlaybackEvents {
  onProgress(seconds: number): void;
  /** Something else took the speaker, such as a phone call. */
  onInterrupted(): void;
  onEnd(): void;
  /** The device could not decode the file. */
  onError(): void;
}

export interface Playback {
  pause(): void;
  resume(): void;
  release(): void;
}

/** Clear for speech, and a minute is about 240 KB on a weak signal. */
export const VOICE_BITS_PER_SECOND = 32_000;

export interface VoiceFiles extends Recordings {
  /** Moves a fresh recording to where it outlives the app, and returns its name there. */
  keep(file: LocalFile): Promise<string>;
  recordingUri(name: string): Promise<string>;
  /** Something to play. A player can't be trusted to send the access token, so the app fetches. */
  downloadedUri(key: string, download: () => Promise<DownloadedFile>): Promise<string>;
}
