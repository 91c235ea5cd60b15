import { type GameId, type InviteResult, type Person } from "@rtgo/shared";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useAccount } from "../../../client-context";
import { useErrorText, useToast } from "../../../ui";

/** Sends the invitations. Whoever was left out is named, and then the screen stays open. */
export function useInvite(gameId: GameId, onSent: (everyone: boolean) => void) {
  const { t } = useTranslation();
  const { api, queries } = useAccount();
  const toast = useToast();
  const errorText = useErrorText();

  const invite = useMutation({
    mutationFn: (people: Person[]) =>
      api.invite({ body: { gameId, inviteeIds: people.map(({ id }) => id) } }),
    onSuccess({ items, skipped }) {
      toast({ message: t("invitations.invite.sent", { count: items.length }) });
      onSent(skipped.length === 0);
    },
    onSettled: () => void queries.invalidate("getGame", "listFriends"),
  });

  function nameSkipped({ skipped }: InviteResult, people: Person[]) {
    return [...new Set(skipped.map(({ code }) => code))].map((code) => {
      const ids = new Set(skipped.filter((skip) => skip.code === code).map(({ userId }) => userId));
      const names = people.filter(({ id }) => ids.has(id)).map(({ displayName }) => displayName);
      return t(`invitations.invite.skipped.${code}`, { names: names.join(", ") });
    });
  }

  function problem(): string {
    const { data, error, variables = [] } = invite;
    if (error) return errorText(error);
    return data ? nameSkipped(data, variables).join(" ") : "";
  }

  return { send: invite.mutate, busy: invite.isPending, problem: problem() };
}
