import { useNavigation } from "@react-navigation/native";
import { useInfiniteQuery } from "@tanstack/react-query";
import MapIcon from "lucide-react-native/icons/map";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";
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

export function BattlefieldsTab() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const list = useInfiniteQuery(useAccount().queries.paged("listBattlefields"));
  const create = {
    label: t("battlefields.create"),
    onPress: () => navigation.navigate("BattlefieldEditor"),
  };
  const items = itemsOf(list.data);
  return (
    <Screen scroll={false}>
      <HeaderBand
        title={t("common.tabs.Battlefields")}
        actions={[{ ...create, label: t("battlefields.newTitle"), icon: Plus }]}
      />
      <Loaded query={list}>
        {() => (
          <FlatList
            data={items}
            contentContainerStyle={styles.content}
            ItemSeparatorComponent={Divider}
            onEndReached={() => fetchMore(list)}
            ListEmptyComponent={
              <EmptyState
                icon={MapIcon}
                title={t("battlefields.empty.title")}
                message={t("battlefields.empty.message")}
                action={create}
              />
            }
            renderItem={({ item }) => (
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
            )}
          />
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
