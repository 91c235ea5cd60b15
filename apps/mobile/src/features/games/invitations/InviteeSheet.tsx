import { hasMove } from "@rtgo/shared";
import Send from "lucide-react-native/icons/send";
import UserCheck from "lucide-react-native/icons/user-check";
import UserMinus from "lucide-react-native/icons/user-minus";
import { useTranslation } from "react-i18next";
import { ListRow, Sheet } from "../../../ui";
import type { Invitee, Managing } from "./use-managing";

interface InviteeSheetProps extends Invitee {
  managing: Managing;
  onClose(): void;
}

/** What the organizer can do about one invitee. */
export function InviteeSheet({ person, invitation, managing, onClose }: InviteeSheetProps) {
  const { t } = useTranslation();
  const closing = (act: () => unknown) => () => {
    onClose();
    act();
  };

  return (
    <Sheet open flush title={person.displayName} onClose={onClose}>
      {hasMove("letIn", invitation.state) && (
        <ListRow
          icon={UserCheck}
          title={t("invitations.invitee.letIn")}
          subtitle={t("invitations.invitee.letInHint")}
          onPress={closing(() => managing.approve([invitation], true))}
        />
      )}
      {hasMove("askAgain", invitation.state) &&
        (invitation.askedAgain ? (
          <ListRow icon={Send} title={t("invitations.invitee.alreadyAsked")} />
        ) : (
          <ListRow
            icon={Send}
            title={t("invitations.invitee.askAgain")}
            subtitle={t("invitations.invitee.askAgainOnce")}
            onPress={closing(() => managing.askAgain(person))}
          />
        ))}
      <ListRow
        danger
        icon={UserMinus}
        title={t("invitations.invitee.remove")}
        onPress={closing(() => managing.remove({ person, invitation }))}
      />
    </Sheet>
  );
}
