import type { ThreadId } from "@rtgo/client";
import type { Person } from "@rtgo/shared";
import MessageSquareLock from "lucide-react-native/icons/message-square-lock";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useAccount } from "../../client-context";
import { type ScreenProps, useHeader } from "../../navigation";
import { space } from "../../theme";
import { Banner, ListRow, Screen, Sheet } from "../../ui";
import { GatedScreen } from "../entitlements";
import { PersonSheet } from "../friends";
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
  const playing = phase === "live";
  const name = nameOf(thread);

  // The game that the user is in catches up by itself, each time that its feed is joined.
  useEffect(() => {
    const { catchUp, store } = chat.history(gameId);
    if (!playing || !store.getState().loaded) void catchUp();
    return playing ? undefined : connection.onConnected(catchUp);
  }, [chat, connection, gameId, playing]);

  function open(chosen: ThreadId) {
    player.stop();
    setPicking(false);
    setSender(null);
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
            onRecording={player.stop}
          />
        ) : (
          <Banner
            tone="neutral"
            message={t(phase === "over" ? "chat.over" : "chat.notJoined")}
            action={{
              label: t("chat.openGame"),
              onPress: () => navigation.popTo("GameDetail", { gameId }),
            }}
            style={styles.closed}
          />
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

const styles = StyleSheet.create({ fill: { flex: 1 }, closed: { margin: space.md } });
