import { LIMITS, type Person, type UserId } from "@rtgo/shared";
import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import Search from "lucide-react-native/icons/search";
import Users from "lucide-react-native/icons/users";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import { useAccount } from "../../../client-context";
import { matchesSearch } from "../../../format/search";
import { type ScreenProps, useHeader } from "../../../navigation";
import { space } from "../../../theme";
import {
  Banner,
  Button,
  ChoiceRow,
  EmptyState,
  Field,
  Loaded,
  Screen,
  useWholeList,
} from "../../../ui";
import { useGame } from "../use-game";
import { FriendChoice } from "./FriendChoice";
import { useInvite } from "./use-invite";

const ALL_FRIENDS = { query: { state: "accepted", limit: LIMITS.maxPageItems } } as const;

export function InviteFriendsScreen({ route, navigation }: ScreenProps<"InviteFriends">) {
  const { t } = useTranslation();
  const { queries } = useAccount();
  const { gameId } = route.params;
  useHeader(t("invitations.invite.title"));
  const friendList = useInfiniteQuery(queries.paged("listFriends", ALL_FRIENDS));
  const friends = useWholeList(friendList).map(({ person }) => person);
  const lastGame = useQuery(queries.one("getLastPlayers", { params: { id: gameId } })).data;
  const participants = useGame(gameId).data?.participants ?? [];
  const states = new Map(participants.map(({ person, state }) => [person.id, state]));
  const [search, setSearch] = useState("");
  const [chosen, setChosen] = useState(new Map<UserId, Person>());
  const invite = useInvite(gameId, (everyone) =>
    everyone ? navigation.popTo("GameDetail", { gameId }) : setChosen(new Map()),
  );

  function choose(people: Person[], on: boolean) {
    const next = new Map(chosen);
    for (const person of people) {
      if (on) next.set(person.id, person);
      else next.delete(person.id);
    }
    setChosen(next);
  }

  const lastIds = new Set(lastGame?.userIds);
  const regulars = friends.filter(({ id }) => lastIds.has(id) && !states.has(id));
  const hasRegulars = regulars.every(({ id }) => chosen.has(id));
  const count = chosen.size;

  const footer = (friends.length > 0 || invite.problem) && (
    <>
      {invite.problem ? <Banner tone="danger" message={invite.problem} /> : null}
      <Button
        label={
          count > 0
            ? t("invitations.invite.submitCount", { count })
            : t("invitations.invite.submit")
        }
        disabled={count === 0}
        busy={invite.busy}
        onPress={() => invite.send([...chosen.values()])}
      />
    </>
  );

  const noFriends = (
    <EmptyState
      icon={Users}
      title={t("invitations.invite.noFriends.title")}
      message={t("invitations.invite.noFriends.message")}
      action={{
        label: t("invitations.invite.noFriends.action"),
        onPress: () => navigation.navigate("FindFriends"),
      }}
    />
  );

  const picker = (
    <>
      <View style={styles.search}>
        <Field
          hideLabel
          icon={Search}
          label={t("invitations.invite.search")}
          placeholder={t("invitations.invite.search")}
          autoCapitalize="none"
          autoCorrect={false}
          value={search}
          onChangeText={setSearch}
        />
      </View>
      <FlatList
        data={friends.filter((person) => matchesSearch(person, search))}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListHeaderComponent={
          regulars.length > 0 && !search ? (
            <ChoiceRow
              multiple
              bold
              title={t("invitations.invite.lastGame")}
              subtitle={t("invitations.invite.regulars", {
                title: lastGame?.title ?? "",
                count: regulars.length,
              })}
              checked={hasRegulars}
              onPress={() => choose(regulars, !hasRegulars)}
            />
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            icon={Search}
            title={t("invitations.invite.noMatch", { search: search.trim() })}
          />
        }
        renderItem={({ item }) => (
          <FriendChoice
            person={item}
            state={states.get(item.id)}
            checked={chosen.has(item.id)}
            onChange={(on) => choose([item], on)}
          />
        )}
      />
    </>
  );

  return (
    <Screen scroll={false} footer={footer}>
      <Loaded query={friendList}>{() => (friends.length > 0 ? picker : noFriends)}</Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
