import { useState } from "react";
import { VOICE_BITS_PER_SECOND, type VoiceRecorder } from "./audio-types";

// AAC plays on every phone. A browser that can't encode it records WebM, which iPhones can't play.
const FORMATS = ["audio/mp4;codecs=mp4a.40.2", "audio/webm;codecs=opus"];

function createRecorder(): VoiceRecorder {
  let active: { recorder: MediaRecorder; recorded: Promise<Blob> } | undefined;
  return {
    async start() {
      const stream = await navigator.mediaDevices.getUserMedia({ audio: true }).catch((error) => {
        if (error.name === "NotAllowedError") return null;
        throw error;
      });
      if (!stream) return false;
      const recorder = new MediaRecorder(stream, {
        mimeType: FORMATS.find((format) => MediaRecorder.isTypeSupported(format)),
        audioBitsPerSecond: VOICE_BITS_PER_SECOND,
      });
      const recorded = new Promise<Blob>((resolve) =>
        recorder.addEventListener("dataavailable", ({ data }) => resolve(data)),
      );
      recorder.start();
      active = { recorder, recorded };
      return true;
    },
    async stop() {
      if (!active) throw new Error("Nothing is being recorded.");
      const { recorder, recorded } = active;
      active = undefined;
      recorder.stop();
      for (const track of recorder.stream.getTracks()) track.stop();
      const audio = await recorded;
      return { uri: URL.createObjectURL(audio), name: "voice", type: audio.type };
    },
    discard: ({ uri }) => URL.revokeObjectURL(uri),
  };
}

export const useVoiceRecorder = (): VoiceRecorder => useState(createRecorder)[0];
