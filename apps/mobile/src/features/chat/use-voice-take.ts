import type { ThreadId } from "@rtgo/client";
import type { GameId } from "@rtgo/shared";
import { useEffect, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useAccount } from "../../client-context";
import { openAppSettings, useVoiceRecorder, voiceFiles } from "../../native";
import { useToast } from "../../ui";
import { createVoiceTake, type VoiceTake } from "./voice-take";

/** A take belongs to one thread, and is dropped rather than sent to another. */
export function useVoiceTake(gameId: GameId, thread: ThreadId): VoiceTake {
  const { t } = useTranslation();
  const { chat, clock, device } = useAccount();
  const recorder = useVoiceRecorder();
  const toast = useToast();

  const take = useMemo(() => {
    const settings = {
      label: t("chat.record.settings"),
      async onPress() {
        if (!(await openAppSettings())) toast({ message: t("chat.record.browserSettings") });
      },
    };
    return createVoiceTake({
      recorder,
      clock,
      async onRecorded(file, durationS) {
        const recording = await voiceFiles.keep(file);
        await chat.send({ kind: "voice", gameId, thread, recording, durationS });
      },
      onProblem: (problem) =>
        toast({
          message: t(`chat.record.${problem}`),
          action: problem === "denied" ? settings : undefined,
        }),
    });
  }, [chat, clock, gameId, recorder, t, thread, toast]);

  useEffect(() => {
    // The system cuts the microphone off in the background. What was said waits for Send.
    const stopWatching = device.foreground.onChange((onScreen) => onScreen || take.stop());
    return () => {
      stopWatching();
      take.cancel();
    };
  }, [device, take]);

  return take;
}
