import { useNavigation } from "@react-navigation/native";
import { useInfiniteQuery } from "@tanstack/react-query";
import Link from "lucide-react-native/icons/link";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import { useAccount } from "../../../client-context";
import { space } from "../../../theme";
import { ListRow, SectionHeader, useWholeList } from "../../../ui";
import { ACTIVITY_ICONS } from "../activity-icons";
import { formatSpan } from "../game-time";
import { RefusedLinks } from "./RefusedLinks";

export function useLinkRequests() {
  const { links, queries } = useAccount();
  const requests = useWholeList(useInfiniteQuery(queries.paged("listLinkRequests")));
  const unsent = useStore(links.waiting);
  return { requests, unsent, count: requests.length + unsent.length };
}

/** For the Games tab: the games that the user has asked to join by a link, and is not yet in. */
export function LinkRequests({ requests, unsent, count }: ReturnType<typeof useLinkRequests>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <RefusedLinks style={styles.banner} />
      {count > 0 && <SectionHeader title={t("links.request.section")} />}
      {unsent.map(({ clientId, payload }) => (
        <ListRow
          key={clientId}
          bold
          icon={Link}
          title={payload.gameTitle}
          subtitle={t("common.waitingToSend")}
        />
      ))}
      {requests.map(({ invitation: { gameId }, preview }) => (
        <ListRow
          key={gameId}
          bold
          chevron
          icon={ACTIVITY_ICONS[preview.activityType]}
          title={preview.title}
          subtitle={formatSpan(preview)}
          onPress={() => navigation.navigate("GameDetail", { gameId })}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ banner: { marginHorizontal: space.lg, marginTop: space.md } });
