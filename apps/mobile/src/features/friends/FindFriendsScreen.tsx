import type { UserId } from "@rtgo/shared";
import { useInfiniteQuery } from "@tanstack/react-query";
import MapPin from "lucide-react-native/icons/map-pin";
import Search from "lucide-react-native/icons/search";
import SearchX from "lucide-react-native/icons/search-x";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, Keyboard, StyleSheet } from "react-native";
import { useAccount } from "../../client-context";
import { useHeader, type ScreenProps } from "../../navigation";
import { Divider, EmptyState, Loaded, Screen, fetchMore, itemsOf } from "../../ui";
import { PersonSheet } from "../people/PersonSheet";
import { FoundRow } from "./FoundRow";
import { SearchForm } from "./SearchForm";
import { useSearchForm } from "./use-search-form";

export function FindFriendsScreen({ navigation }: ScreenProps<"FindFriends">) {
  const { t } = useTranslation();
  const form = useSearchForm();
  const { mode, query } = form;
  const [openId, setOpenId] = useState<UserId | null>(null);
  const found = useInfiniteQuery({
    ...useAccount().queries.paged("searchUsers", { query: query ?? { mode } }),
    enabled: query !== null,
    // A friend who is signing up next to the user must show on the next try.
    staleTime: 0,
  });
  useHeader(t("friends.find"));

  const people = query ? itemsOf(found.data) : [];
  const opened = people.find(({ id }) => id === openId) ?? null;
  const setHome = {
    label: t("friends.search.setHome"),
    onPress: () => navigation.navigate("ProfileEdit"),
  };
  const advice = t(mode === "username" ? "friends.search.noneByName" : "friends.search.noneNearby");
  const whenEmpty = query ? (
    <Loaded query={found}>
      {() => <EmptyState icon={SearchX} title={t("friends.search.none")} message={advice} />}
    </Loaded>
  ) : (
    <EmptyState
      icon={mode === "username" ? Search : MapPin}
      title={t(`friends.search.prompt.${mode}`)}
      action={mode === "nearMe" ? setHome : undefined}
    />
  );

  return (
    <Screen scroll={false}>
      <FlatList
        role="list"
        data={people}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={<SearchForm form={form} />}
        ListEmptyComponent={whenEmpty}
        onEndReached={() => fetchMore(found)}
        renderItem={({ item }) => (
          <FoundRow
            person={item}
            onPress={() => {
              Keyboard.dismiss();
              setOpenId(item.id);
            }}
          />
        )}
      />
      <PersonSheet
        person={opened}
        friendship={opened?.friendship}
        onClose={() => setOpenId(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
