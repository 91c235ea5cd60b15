import { useNavigation } from "@react-navigation/native";
import type { FriendshipId } from "@rtgo/shared";
import { useInfiniteQuery } from "@tanstack/react-query";
import UserPlus from "lucide-react-native/icons/user-plus";
import Users from "lucide-react-native/icons/users";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { SectionList, StyleSheet } from "react-native";
import { useAccount } from "../../client-context";
import {
  Divider,
  EmptyState,
  HeaderBand,
  Loaded,
  Screen,
  SectionHeader,
  fetchMore,
  itemsOf,
} from "../../ui";
import { PersonSheet } from "../people/PersonSheet";
import { RELATIONS, relationOf } from "../people/relation";
import { AcceptAllButton } from "./AcceptAllButton";
import { FriendRow } from "./FriendRow";
import { LockedStatusRow, ShowOnMapRow } from "./StatusRows";
import { useFriendStatuses } from "./use-friend-statuses";

export function FriendsTab() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { queries, userId } = useAccount();
  const list = useInfiniteQuery(queries.paged("listFriends"));
  const statuses = useFriendStatuses();
  const [openId, setOpenId] = useState<FriendshipId | null>(null);

  const friendships = itemsOf(list.data);
  const opened = friendships.find(({ id }) => id === openId);
  const openedStatus = opened && statuses.get(opened.person.id);
  const sections = RELATIONS.map((key) => ({
    key,
    data: friendships.filter((each) => relationOf(each, userId) === key),
  })).filter(({ data }) => data.length > 0);
  const find = { label: t("friends.find"), onPress: () => navigation.navigate("FindFriends") };

  return (
    <Screen scroll={false}>
      <HeaderBand title={t("common.tabs.Friends")} actions={[{ ...find, icon: UserPlus }]} />
      <Loaded query={list}>
        {() => (
          <SectionList
            role="list"
            sections={sections}
            stickySectionHeadersEnabled={false}
            contentContainerStyle={styles.content}
            ItemSeparatorComponent={Divider}
            onEndReached={() => fetchMore(list)}
            ListEmptyComponent={
              <EmptyState
                icon={Users}
                title={t("friends.empty.title")}
                message={t("friends.empty.message")}
                action={find}
              />
            }
            renderSectionHeader={({ section }) => (
              <>
                <SectionHeader title={t(`friends.sections.${section.key}`)} />
                {section.key === "incoming" && section.data.length > 1 && <AcceptAllButton />}
                {section.key === "accepted" && <LockedStatusRow />}
              </>
            )}
            renderItem={({ item }) => (
              <FriendRow
                friendship={item}
                position={statuses.get(item.person.id)}
                onPress={() => setOpenId(item.id)}
              />
            )}
          />
        )}
      </Loaded>
      <PersonSheet
        person={opened?.person ?? null}
        friendship={opened}
        onClose={() => setOpenId(null)}
      >
        {openedStatus && (
          <ShowOnMapRow gameId={openedStatus.gameId} onPress={() => setOpenId(null)} />
        )}
      </PersonSheet>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
