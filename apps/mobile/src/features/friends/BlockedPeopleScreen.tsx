import { useInfiniteQuery } from "@tanstack/react-query";
import Ban from "lucide-react-native/icons/ban";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";
import { useAccount } from "../../client-context";
import { useHeader } from "../../navigation";
import { Divider, EmptyState, Loaded, Screen, fetchMore, itemsOf } from "../../ui";
import { ChangeButton } from "./ChangeButton";
import { PersonRow } from "./PersonRow";

export function BlockedPeopleScreen() {
  const { t } = useTranslation();
  const list = useInfiniteQuery(useAccount().queries.paged("listBlocked"));
  useHeader(t("friends.blocked.title"));
  return (
    <Screen scroll={false}>
      <Loaded query={list}>
        {(data) => (
          <FlatList
            role="list"
            data={itemsOf(data)}
            contentContainerStyle={styles.content}
            ItemSeparatorComponent={Divider}
            onEndReached={() => fetchMore(list)}
            ListEmptyComponent={<EmptyState icon={Ban} title={t("friends.blocked.empty")} />}
            renderItem={({ item }) => (
              <PersonRow
                person={item}
                action={
                  <ChangeButton
                    person={item}
                    variant="secondary"
                    label={t("friends.blocked.unblock")}
                    write={(api) => api.unblockUser({ params: { userId: item.id } })}
                  />
                }
              />
            )}
          />
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
