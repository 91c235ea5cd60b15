import type { ThreadId } from "@rtgo/client";
import { type GameId, LIMITS } from "@rtgo/shared";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { useAccount } from "../../client-context";
import { makeStyles, space, target } from "../../theme";
import { IconButton, Text, useErrorText, useToast } from "../../ui";
import { MessageField } from "./MessageField";
import { type Grip, RecordButton } from "./RecordButton";
import { RecordingStatus } from "./RecordingStatus";
import { useVoiceTake } from "./use-voice-take";

interface ComposerProps {
  gameId: GameId;
  thread: ThreadId;
  placeholder: string;
  onRecording(recording: boolean): void;
}

export function Composer({ gameId, thread, placeholder, onRecording }: ComposerProps) {
  const { t } = useTranslation();
  const { chat } = useAccount();
  const styles = useStyles();
  const toast = useToast();
  const errorText = useErrorText();
  const take = useVoiceTake(gameId, thread);
  const recording = useStore(take.store, ({ phase }) => phase !== "idle");
  const [grip, setGrip] = useState<Grip>("none");
  const [draft, setDraft] = useState(() => chat.draft(gameId, thread));
  const text = draft.trim();
  const excess = Array.from(text).length - LIMITS.messageCharacters;

  useEffect(() => {
    onRecording(recording);
    return () => onRecording(false);
  }, [recording, onRecording]);

  function edit(typed: string) {
    setDraft(typed);
    chat.saveDraft(gameId, thread, typed);
  }

  function sendText() {
    // Read from the saved draft, so that a double tap sends once.
    if (!chat.draft(gameId, thread)) return;
    chat.send({ kind: "text", gameId, thread, text }).catch((error) => {
      edit(draft);
      toast({ message: errorText(error) });
    });
    edit("");
  }

  const showsSend = recording ? grip === "none" : text !== "";
  return (
    <View style={styles.composer}>
      {excess > 0 && (
        <Text role="alert" variant="secondary" color="errorText">
          {t("chat.tooLong", { count: excess })}
        </Text>
      )}
      <View style={styles.row}>
        {recording ? (
          <RecordingStatus take={take} grip={grip} />
        ) : (
          <MessageField value={draft} placeholder={placeholder} onChange={edit} />
        )}
        {showsSend ? (
          <IconButton
            icon={ArrowUp}
            label={t(recording ? "chat.record.send" : "chat.send")}
            size={target.button}
            color="onFill"
            fill="accent"
            disabled={excess > 0}
            onPress={recording ? take.send : sendText}
          />
        ) : (
          <RecordButton take={take} grip={grip} onGrip={setGrip} />
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  composer: {
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.page,
  },
  row: { flexDirection: "row", alignItems: "flex-end", gap: space.sm },
}));
