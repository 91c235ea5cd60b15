import { useFocusEffect } from "@react-navigation/native";
import type { Notice } from "@rtgo/shared";
import Bell from "lucide-react-native/icons/bell";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import { useAccount } from "../../client-context";
import { formatDayTime } from "../../format";
import { useHeader } from "../../navigation";
import { useTheme } from "../../theme";
import { Avatar, Divider, EmptyState, ListRow, Loaded, Screen, Text, fetchMore } from "../../ui";
import { describeChanges } from "./plan-changes";
import { useInbox } from "./use-inbox";
import { useOpenNotice } from "./use-open-notice";
import { wordNotice } from "./wording";

export function NoticesScreen() {
  const { t } = useTranslation();
  const account = useAccount();
  const { query, notices } = useInbox();
  useHeader(t("notices.title"));
  // On leaving, so that the new ones stand out while the user reads.
  useFocusEffect(
    useCallback(() => () => void account.notices.markRead().catch(account.report), [account]),
  );
  return (
    <Screen scroll={false}>
      <Loaded query={query}>
        {() => (
          <FlatList
            data={notices}
            contentContainerStyle={styles.content}
            ItemSeparatorComponent={Divider}
            onEndReached={() => fetchMore(query)}
            ListEmptyComponent={
              <EmptyState
                icon={Bell}
                title={t("notices.empty.title")}
                message={t("notices.empty.message")}
              />
            }
            renderItem={({ item }) => <NoticeRow notice={item} />}
          />
        )}
      </Loaded>
    </Screen>
  );
}

function NoticeRow({ notice }: { notice: Notice }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const open = useOpenNotice();
  const unread = notice.status !== "read";
  const changes =
    notice.kind === "game_changed" ? describeChanges(notice.before, notice.after, t) : [];
  const bell = (
    <View aria-hidden style={styles.bell}>
      <Bell color={colors.secondaryText} />
    </View>
  );
  return (
    <ListRow
      bold={unread}
      leading={notice.actor ? <Avatar person={notice.actor} /> : bell}
      title={wordNotice(notice, t)}
      subtitle={changes.map((change) => t("invitations.change.spoken", change)).join("\n")}
      onPress={() => open(notice)}
    >
      <Text variant="caption" color={unread ? "accentText" : "mutedText"}>
        {[unread && t("notices.new"), formatDayTime(notice.createdAt)].filter(Boolean).join(" · ")}
      </Text>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  bell: { width: 40, alignItems: "center" },
});
