import { useNavigation } from "@react-navigation/native";
import { useInfiniteQuery } from "@tanstack/react-query";
import MapIcon from "lucide-react-native/icons/map";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";
import { useStore } from "zustand";
import { useAccount } from "../../client-context";
import { formatDay } from "../../format";
import {
  Divider,
  EmptyState,
  HeaderBand,
  ListRow,
  Loaded,
  Screen,
  fetchMore,
  itemsOf,
} from "../../ui";
import { DraftRow } from "./DraftRow";

export function BattlefieldsTab() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { battlefields, queries } = useAccount();
  const drafts = useStore(battlefields.drafts);
  const list = useInfiniteQuery(queries.paged("listBattlefields"));
  const create = {
    label: t("battlefields.create"),
    onPress: () => navigation.navigate("BattlefieldEditor"),
  };
  const items = itemsOf(list.data).filter(
    ({ id }) => !drafts.some(({ key, base }) => key === id || base?.id === id),
  );
  return (
    <Screen scroll={false}>
      <HeaderBand
        title={t("common.tabs.Battlefields")}
        actions={[{ ...create, label: t("battlefields.newTitle"), icon: Plus }]}
      />
      <FlatList
        data={[...drafts, ...items]}
        keyExtractor={(item) => ("key" in item ? item.key : item.id)}
        contentContainerStyle={styles.content}
        ItemSeparatorComponent={Divider}
        onEndReached={() => fetchMore(list)}
        ListEmptyComponent={
          <Loaded query={list}>
            {() => (
              <EmptyState
                icon={MapIcon}
                title={t("battlefields.empty.title")}
                message={t("battlefields.empty.message")}
                action={create}
              />
            )}
          </Loaded>
        }
        ListFooterComponent={
          drafts.length > 0 && !list.data ? <Loaded query={list}>{() => null}</Loaded> : null
        }
        renderItem={({ item }) =>
          "key" in item ? (
            <DraftRow draft={item} />
          ) : (
            <ListRow
              icon={MapIcon}
              title={item.name}
              subtitle={t("battlefields.summary", {
                features: t("battlefields.featureCount", { count: item.featureCount }),
                date: formatDay(item.updatedAt),
              })}
              bold
              chevron
              onPress={() => navigation.navigate("BattlefieldEditor", { battlefieldId: item.id })}
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
