import type { Person } from "@rtgo/shared";
import { useInfiniteQuery } from "@tanstack/react-query";
import Ban from "lucide-react-native/icons/ban";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import { useAccount } from "../../client-context";
import { useHeader } from "../../navigation";
import { space } from "../../theme";
import { Button, Divider, EmptyState, Loaded, Screen, Sheet, fetchMore, itemsOf } from "../../ui";
import { ReportForm } from "../people/ReportForm";
import { ChangeButton } from "./ChangeButton";
import { PersonRow } from "./PersonRow";

export function BlockedPeopleScreen() {
  const { t } = useTranslation();
  const list = useInfiniteQuery(useAccount().queries.paged("listBlocked"));
  const [reported, setReported] = useState<Person | null>(null);
  const closeReport = () => setReported(null);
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
                stacked
                action={
                  <View style={styles.actions}>
                    <Button
                      size="small"
                      variant="secondary"
                      label={t("friends.report.open")}
                      aria-label={t("friends.report.title", { name: item.displayName })}
                      onPress={() => setReported(item)}
                    />
                    <ChangeButton
                      person={item}
                      variant="secondary"
                      label={t("friends.blocked.unblock")}
                      write={(api) => api.unblockUser({ params: { userId: item.id } })}
                    />
                  </View>
                }
              />
            )}
          />
        )}
      </Loaded>
      {reported && (
        <Sheet
          open
          flush
          title={t("friends.report.title", { name: reported.displayName })}
          onClose={closeReport}
        >
          <ReportForm person={reported} onSent={closeReport} />
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
});
