import type { ThreadId } from "@rtgo/client";
import type { Person } from "@rtgo/shared";
import MessageSquareLock from "lucide-react-native/icons/message-square-lock";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useAccount } from "../../client-context";
import { type ScreenProps, useHeader } from "../../navigation";
import {
  KeyboardAvoidingView,
  ListRow,
  Screen,
  Sheet,
  useConfirm,
  useUnsavedGuard,
} from "../../ui";
import { GatedScreen } from "../entitlements";
import { PersonSheet } from "../people";
import { ClosedBanner } from "./ClosedBanner";
import { Composer } from "./Composer";
import { MessageList } from "./MessageList";
import { PlayerPicker } from "./PlayerPicker";
import { ThreadBar } from "./ThreadBar";
import { usePlayers } from "./use-players";
import { useVoicePlayer } from "./use-voice-player";

export function ChatScreen(props: ScreenProps<"Chat">) {
  const { t } = useTranslation();
  useHeader(t("chat.title"));
  return (
    <GatedScreen intent={{ to: "chat", gameId: props.route.params.gameId }}>
      <Conversation {...props} />
    </GatedScreen>
  );
}

function Conversation({ route, navigation }: ScreenProps<"Chat">) {
  const { gameId, withUserId } = route.params;
  const thread: ThreadId = withUserId ?? "public";
  const { t } = useTranslation();
  const { chat, connection } = useAccount();
  const { phase, others, nameOf } = usePlayers(gameId);
  const player = useVoicePlayer();
  const [picking, setPicking] = useState(false);
  const [sender, setSender] = useState<Person | null>(null);
  const [recording, setRecording] = useState(false);
  const confirm = useConfirm();
  useUnsavedGuard(recording);
  const playing = phase === "live";
  const name = nameOf(thread);

  // The game that the user is in catches up by itself, each time that its feed is joined.
  useEffect(() => {
    const { catchUp, store } = chat.history(gameId);
    if (!playing || !store.getState().loaded) void catchUp();
    return playing ? undefined : connection.onConnected(catchUp);
  }, [chat, connection, gameId, playing]);

  const { stop: stopPlaying } = player;
  useEffect(() => {
    if (recording) stopPlaying();
  }, [recording, stopPlaying]);

  const confirmDiscard = () =>
    confirm({
      title: t("chat.record.discardTitle"),
      confirmLabel: t("chat.record.discard"),
      cancelLabel: t("chat.record.keep"),
      destructive: true,
    });

  async function open(chosen: ThreadId) {
    stopPlaying();
    setPicking(false);
    setSender(null);
    if (recording && chosen !== thread && !(await confirmDiscard())) return;
    navigation.setParams({ withUserId: chosen === "public" ? undefined : chosen });
  }

  return (
    <Screen scroll={false}>
      <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.fill}>
        <ThreadBar
          gameId={gameId}
          current={thread}
          nameOf={nameOf}
          onChoose={open}
          onNew={playing ? () => setPicking(true) : undefined}
        />
        <MessageList
          key={`list/${thread}`}
          gameId={gameId}
          thread={thread}
          emptyMessage={withUserId ? t("chat.emptyPrivate", { name }) : t("chat.emptyPublic")}
          player={player}
          onPressSender={setSender}
        />
        {playing ? (
          <Composer
            key={`composer/${thread}`}
            gameId={gameId}
            thread={thread}
            placeholder={withUserId ? t("chat.toPlayer", { name }) : t("chat.toEveryone")}
            onRecording={setRecording}
          />
        ) : (
          <ClosedBanner gameId={gameId} />
        )}
      </KeyboardAvoidingView>
      <Sheet flush open={picking} title={t("chat.newPrivate")} onClose={() => setPicking(false)}>
        <PlayerPicker players={others} onChoose={({ id }) => open(id)} />
      </Sheet>
      <PersonSheet person={sender} onClose={() => setSender(null)}>
        {playing && sender && sender.id !== thread && (
          <ListRow
            icon={MessageSquareLock}
            title={t("chat.newPrivate")}
            onPress={() => open(sender.id)}
          />
        )}
      </PersonSheet>
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
