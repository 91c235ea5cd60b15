import type { Person } from "@rtgo/shared";
import Ban from "lucide-react-native/icons/ban";
import Flag from "lucide-react-native/icons/flag";
import UserMinus from "lucide-react-native/icons/user-minus";
import { useTranslation } from "react-i18next";
import { useAccount } from "../../client-context";
import { ListRow, useConfirm } from "../../ui";
import { relationOf, type FriendshipRef } from "./relation";
import { useBlock } from "./use-block";
import { useFriendChange } from "./use-friend-change";

interface PersonActionsProps {
  person: Person;
  friendship?: FriendshipRef | null;
  onReport(): void;
  onDone(): void;
}

export function PersonActions({ person, friendship, onReport, onDone }: PersonActionsProps) {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const confirm = useConfirm();
  const name = person.displayName;
  const relation = friendship && relationOf(friendship, userId);

  const remove = useFriendChange(async (api) => {
    if (friendship) await api.removeFriend({ params: { id: friendship.id } });
    onDone();
  });
  const block = useBlock(person, onDone);
  const isSure = (action: "unfriend" | "block") =>
    confirm({
      title: t(`friends.person.${action}Title`, { name }),
      message: t(`friends.person.${action}Message`),
      confirmLabel: t(`friends.person.${action}`),
      destructive: true,
    });

  return (
    <>
      {(relation === "accepted" || relation === "outgoing") && (
        <ListRow
          icon={UserMinus}
          title={t(relation === "accepted" ? "friends.person.unfriend" : "friends.person.withdraw")}
          disabled={remove.isPending}
          onPress={async () =>
            (relation === "outgoing" || (await isSure("unfriend"))) && remove.mutate()
          }
        />
      )}
      <ListRow icon={Flag} title={t("friends.report.open")} onPress={onReport} />
      <ListRow
        danger
        icon={Ban}
        title={t("friends.person.block")}
        disabled={block.isPending}
        onPress={async () => (await isSure("block")) && block.mutate()}
      />
    </>
  );
}
