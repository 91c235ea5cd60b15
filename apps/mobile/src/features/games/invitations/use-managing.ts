import { type GameId, hasMove, type Invitation, meaningOf, type Person } from "@rtgo/shared";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useAccount } from "../../../client-context";
import { useConfirm, useErrorText, useToast } from "../../../ui";

export interface Invitee {
  person: Person;
  invitation: Invitation;
}

/** All that the organizer can do about invitees and requests. Each says how it went. */
export function useManaging(gameId: GameId) {
  const { t } = useTranslation();
  const { api, queries } = useAccount();
  const confirm = useConfirm();
  const toast = useToast();
  const errorText = useErrorText();
  const { mutate: run, isPending } = useMutation({
    mutationFn: (call: () => Promise<string>) => call(),
    onSuccess: (message) => toast({ message }),
    onError: (error) => toast({ message: errorText(error) }),
    onSettled: () => queries.invalidateTopic("games"),
  });

  function outcomeOf(items: Invitation[]) {
    const counts = [
      ["going", items.filter((item) => meaningOf(item).holdsPlace).length],
      ["waitlist", items.filter((item) => meaningOf(item).awaitsPlace).length],
      ["leftOver", items.filter(({ state }) => hasMove("approve", state)).length],
    ] as const;
    const parts = counts
      .filter(([, count]) => count > 0)
      .map(([key, count]) => t(`invitations.requests.outcome.${key}`, { count }));
    return parts.join(" ") || t("invitations.requests.gone");
  }

  const approve = (invitations: Invitation[], letIn = false) =>
    run(async () => {
      const body = { invitationIds: invitations.map(({ id }) => id), letIn };
      return outcomeOf((await api.approveRequests({ params: { id: gameId }, body })).items);
    });

  return {
    busy: isPending,
    approve,
    askAgain: ({ id, displayName: name }: Person) =>
      run(async () => {
        await api.invite({ body: { gameId, inviteeIds: [id] } });
        return t("invitations.invitee.asked", { name });
      }),
    /** To remove someone who asks is to refuse them. */
    async remove({ person: { displayName: name }, invitation }: Invitee) {
      const how = meaningOf(invitation).awaitsApproval ? "refusal" : "removal";
      const confirmed = await confirm({
        title: t(`invitations.${how}.title`, { name }),
        message: t(`invitations.${how}.message`),
        confirmLabel: t(`invitations.${how}.confirm`),
        destructive: true,
      });
      if (!confirmed) return;
      run(async () => {
        await api.removeInvitee({ params: { id: invitation.id } });
        return t(`invitations.${how}.done`, { name });
      });
    },
  };
}

export type Managing = ReturnType<typeof useManaging>;
