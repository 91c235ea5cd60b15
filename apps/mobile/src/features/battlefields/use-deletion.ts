import type { BattlefieldId } from "@rtgo/shared";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useAccount } from "../../client-context";
import { useConfirm, useToast } from "../../ui";

/** Deletes a draft, and the battlefield if the server has one. That needs a connection. */
export function useDeletion(draftKey: string, onDone: () => void) {
  const { t } = useTranslation();
  const { battlefields } = useAccount();
  const confirm = useConfirm();
  const toast = useToast();

  const deleting = useMutation({
    mutationFn: (id?: BattlefieldId) => battlefields.remove(draftKey, id),
    onSuccess() {
      toast({ message: t("battlefields.deletion.done") });
      onDone();
    },
  });

  return {
    busy: deleting.isPending,
    error: deleting.error,
    async ask(name: string, id?: BattlefieldId) {
      const confirmed = await confirm({
        title: t("battlefields.deletion.title", { name }),
        message: id && t("battlefields.deletion.message"),
        confirmLabel: t("common.delete"),
        destructive: true,
      });
      if (confirmed) deleting.mutate(id);
    },
  };
}
