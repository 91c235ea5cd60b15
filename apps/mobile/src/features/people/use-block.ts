import { isPlayer, LIMITS, type Person } from "@rtgo/shared";
import { useTranslation } from "react-i18next";
import { useAccount } from "../../client-context";
import { formatDayTime } from "../../format";
import { useConfirm, useToast } from "../../ui";
import { useFriendChange } from "./use-friend-change";

/** Blocks someone, then offers to leave the games in which they would still see the user. */
export function useBlock(person: Person, onDone: () => void) {
  const { t } = useTranslation();
  const { api, invitations, report } = useAccount();
  const confirm = useConfirm();
  const toast = useToast();
  const name = person.displayName;

  async function findSharedGames() {
    const { items } = await api.listGames({ query: { view: "open", limit: LIMITS.maxPageItems } });
    return items.flatMap(({ invitation, ...game }) =>
      invitation &&
      isPlayer(invitations.shown(invitation)) &&
      game.blockedPlayers.some(({ id }) => id === person.id)
        ? [{ ...game, invitation }]
        : [],
    );
  }

  async function offerToLeave(games: Awaited<ReturnType<typeof findSharedGames>>) {
    const count = games.length;
    const list = games
      .map(({ title, startAt }) => `• ${title}, ${formatDayTime(startAt)}`)
      .join("\n");
    const leaves = await confirm({
      title: t("friends.sharedGames.title", { name }),
      message: t("friends.sharedGames.message", { count, list }),
      confirmLabel: t("friends.sharedGames.leave", { count }),
      cancelLabel: t("friends.sharedGames.stay"),
      destructive: true,
    });
    if (leaves) await Promise.all(games.map((game) => invitations.answer(game, "declined")));
  }

  return useFriendChange(async () => {
    await api.blockUser({ body: { userId: person.id } });
    const games = await findSharedGames();
    toast({ message: t("friends.person.blocked", { name }) });
    onDone();
    if (games.length > 0) offerToLeave(games).catch(report);
  });
}
