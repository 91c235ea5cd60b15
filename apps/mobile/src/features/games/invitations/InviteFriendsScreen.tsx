import { hasMove, LIMITS, type Person, type UserId } from "@rtgo/shared";
import { useInfiniteQuery } from "@tanstack/react-query";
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
import { ForOrganizer } from "../ForOrganizer";
import { ShareLinkButton } from "../links/ShareLinkButton";
import { useGame } from "../use-game";
import { FriendChoice } from "./FriendChoice";
import { useInvite } from "./use-invite";
import { useRegulars } from "./use-regulars";

const ALL_FRIENDS = { query: { state: "accepted", limit: LIMITS.maxPageItems } } as const;

export function InviteFriendsScreen(props: ScreenProps<"InviteFriends">) {
  useHeader(useTranslation().t("invitations.invite.title"));
  const { gameId } = props.route.params;
  return (
    <ForOrganizer gameId={gameId}>{() => <FriendPicker key={gameId} {...props} />}</ForOrganizer>
  );
}

function FriendPicker({ route, navigation }: ScreenProps<"InviteFriends">) {
  const { t } = useTranslation();
  const { queries } = useAccount();
  const { gameId, copyOf } = route.params;
  const friendList = useInfiniteQuery(queries.paged("listFriends", ALL_FRIENDS));
  const friends = useWholeList(friendList).map(({ person }) => person);
  const lastGame = useRegulars(gameId, copyOf);
  const game = useGame(gameId).data;
  const participants = game?.participants ?? [];
  const states = new Map(participants.map(({ person, state }) => [person.id, state]));
  const [search, setSearch] = useState("");
  const lastIds = new Set(lastGame?.userIds);
  const regulars = friends.filter(({ id }) => lastIds.has(id) && !states.has(id));
  const [ticked, setChosen] = useState<Map<UserId, Person>>();
  // A game that is planned again starts with its invitees ticked.
  const chosen = ticked ?? new Map((copyOf ? regulars : []).map((person) => [person.id, person]));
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

  function groupRow(people: Person[], title: string, subtitle: string) {
    const checked = people.every(({ id }) => chosen.has(id));
    const toggle = () => choose(people, !checked);
    return <ChoiceRow multiple bold {...{ title, subtitle, checked }} onPress={toggle} />;
  }

  const matching = friends.filter((person) => matchesSearch(person, search));
  const invitable = matching.filter(({ id }) => hasMove("invite", states.get(id) ?? "none"));
  const groups = (
    <>
      {regulars.length > 0 &&
        !search &&
        groupRow(
          regulars,
          t(copyOf ? "invitations.invite.lastInvited" : "invitations.invite.lastGame"),
          t("invitations.invite.regulars", {
            title: lastGame?.title ?? "",
            count: regulars.length,
          }),
        )}
      {invitable.length > 1 &&
        groupRow(
          invitable,
          t("invitations.invite.all"),
          t("invitations.invite.allCount", { count: invitable.length }),
        )}
    </>
  );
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
      <View style={styles.control}>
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
        data={matching}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListHeaderComponent={groups}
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
      {game && (
        <View style={styles.control}>
          <ShareLinkButton game={game} />
        </View>
      )}
      <Loaded query={friendList}>{() => (friends.length > 0 ? picker : noFriends)}</Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  control: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
