import { hasMove, type Invitation, type Person } from "@rtgo/shared";
import Send from "lucide-react-native/icons/send";
import UserMinus from "lucide-react-native/icons/user-minus";
import { useTranslation } from "react-i18next";
import { useAccount } from "../../../client-context";
import { ListRow, Sheet, useConfirm, useErrorText, useToast } from "../../../ui";

interface InviteeSheetProps {
  person: Person;
  invitation: Invitation;
  onClose(): void;
}

/** What the organizer can do about one invitee. */
export function InviteeSheet({ person, invitation, onClose }: InviteeSheetProps) {
  const { t } = useTranslation();
  const { api, queries } = useAccount();
  const confirm = useConfirm();
  const toast = useToast();
  const errorText = useErrorText();
  const name = person.displayName;

  async function report(call: Promise<unknown>, done: string) {
    toast({ message: await call.then(() => done, errorText) });
    await queries.invalidateTopic("games");
  }

  function askAgain() {
    onClose();
    const body = { gameId: invitation.gameId, inviteeIds: [person.id] };
    return report(api.invite({ body }), t("invitations.invitee.asked", { name }));
  }

  async function remove() {
    onClose();
    const confirmed = await confirm({
      title: t("invitations.invitee.removeTitle", { name }),
      message: t("invitations.invitee.removeMessage"),
      confirmLabel: t("invitations.invitee.removeConfirm"),
      destructive: true,
    });
    if (!confirmed) return;
    const removal = api.removeInvitee({ params: { id: invitation.id } });
    await report(removal, t("invitations.invitee.removed", { name }));
  }

  return (
    <Sheet open flush title={name} onClose={onClose}>
      {hasMove("askAgain", invitation.state) &&
        (invitation.askedAgain ? (
          <ListRow icon={Send} title={t("invitations.invitee.alreadyAsked")} />
        ) : (
          <ListRow
            icon={Send}
            title={t("invitations.invitee.askAgain")}
            subtitle={t("invitations.invitee.askAgainOnce")}
            onPress={askAgain}
          />
        ))}
      <ListRow danger icon={UserMinus} title={t("invitations.invitee.remove")} onPress={remove} />
    </Sheet>
  );
}
