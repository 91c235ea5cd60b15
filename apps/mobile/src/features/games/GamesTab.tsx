import { useNavigation } from "@react-navigation/native";
import { useInfiniteQuery } from "@tanstack/react-query";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Plus from "lucide-react-native/icons/plus";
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
  useServerNow,
} from "../../ui";
import { useNoticesAction } from "../notices/use-notices-action";
import { GameRow } from "./GameRow";
import { InvitationCard } from "./invitations/InvitationCard";
import { RefusedAnswers } from "./invitations/RefusedAnswers";
import { LinkRequests, useLinkRequests } from "./links/LinkRequests";
import { gameList, useAgenda, useToEntry } from "./use-agenda";
import { useCardsInView } from "./use-cards-in-view";
import { type SectionName, useSections } from "./use-sections";

export function GamesTab() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const now = useServerNow();
  const { query, agenda } = useAgenda();
  const past = useInfiniteQuery(gameList(account, "past"));
  const linkRequests = useLinkRequests();
  const toEntry = useToEntry();
  const pastEntries = itemsOf(past.data).map(toEntry);
  const { sections, unanswered, keepInPlace } = useSections(agenda, pastEntries, now);
  const { listProps, isInView } = useCardsInView();
  const [showsDeclined, setShowsDeclined] = useState(false);
  const [refreshing, setRefreshing] = useState(false);
  const create = { label: t("games.create"), onPress: () => navigation.navigate("GameEditor") };

  async function refresh() {
    setRefreshing(true);
    await account.queries.invalidate("listGames", "listLinkRequests", "listNotices");
    setRefreshing(false);
  }

  function header({ key, count }: { key: SectionName; count: number }) {
    const title = t(`games.sections.${key}`);
    if (key === "invitations")
      return <SectionHeader title={title} count={unanswered || undefined} />;
    if (key !== "declined") return <SectionHeader title={title} />;
    const toggle = () => setShowsDeclined(!showsDeclined);
    return <SectionHeader title={title} count={count} expanded={showsDeclined} onToggle={toggle} />;
  }

  return (
    <Screen scroll={false}>
      <HeaderBand
        title={t("common.tabs.Games")}
        actions={[useNoticesAction(), { ...create, label: t("games.new"), icon: Plus }]}
      />
      <Loaded query={query}>
        {() => (
          <SectionList
            sections={sections.map(({ key, data }) => ({
              key,
              count: data.length,
              data: key === "declined" && !showsDeclined ? [] : data,
            }))}
            {...listProps}
            // It is also given each section, when the rows in view change.
            keyExtractor={(item) => item.game?.id ?? ""}
            stickySectionHeadersEnabled={false}
            contentContainerStyle={styles.content}
            refreshing={refreshing}
            onRefresh={refresh}
            onEndReached={() => fetchMore(past)}
            ItemSeparatorComponent={Divider}
            ListHeaderComponent={
              <>
                <RefusedAnswers />
                <LinkRequests {...linkRequests} />
              </>
            }
            ListEmptyComponent={
              past.isPending || linkRequests.count > 0 ? null : (
                <EmptyState
                  icon={CalendarDays}
                  title={t("games.empty.title")}
                  message={t("games.empty.message")}
                  action={create}
                />
              )
            }
            renderSectionHeader={({ section }) => header(section)}
            renderItem={({ item, section }) =>
              section.key === "invitations" ? (
                <InvitationCard
                  entry={item}
                  now={now}
                  inView={isInView(item)}
                  onAnswer={() => keepInPlace(item.game)}
                />
              ) : (
                <GameRow entry={item} agenda={agenda} now={now} />
              )
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
