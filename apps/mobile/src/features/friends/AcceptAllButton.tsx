import { LIMITS } from "@rtgo/shared";
import { useInfiniteQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useAccount } from "../../client-context";
import { space } from "../../theme";
import { Button, useToast, useWholeList } from "../../ui";
import { relationOf } from "../people/relation";
import { useFriendChange } from "../people/use-friend-change";

const OPEN_REQUESTS = { query: { state: "pending", limit: LIMITS.maxPageItems } } as const;

/** It has a list of its own, since the tab may show only the first of the requests. */
export function AcceptAllButton() {
  const { t } = useTranslation();
  const { queries, userId } = useAccount();
  const toast = useToast();
  const ids = useWholeList(useInfiniteQuery(queries.paged("listFriends", OPEN_REQUESTS)))
    .filter((each) => relationOf(each, userId) === "incoming")
    .map(({ id }) => id)
    .slice(0, LIMITS.friends);
  const accept = useFriendChange(async (api) => {
    const { accepted, noRoomFor } = await api.acceptFriends({ body: { ids } });
    const lines = [
      accepted > 0 && t("friends.acceptAll.done", { count: accepted }),
      noRoomFor > 0 && t("friends.acceptAll.noRoom", { count: noRoomFor }),
    ].filter(Boolean);
    if (lines.length > 0) toast({ message: lines.join(" ") });
  });
  const count = ids.length;
  return (
    <Button
      variant="success"
      label={t(count > 1 ? "friends.acceptAll.counted" : "friends.acceptAll.action", { count })}
      disabled={count === 0}
      busy={accept.isPending}
      style={styles.button}
      onPress={() => accept.mutate()}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginHorizontal: space.lg, marginBottom: space.sm },
});
