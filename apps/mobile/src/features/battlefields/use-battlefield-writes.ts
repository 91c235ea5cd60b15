import type { Battlefield, BattlefieldInput } from "@rtgo/shared";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useAccount } from "../../client-context";
import { useConfirm, useToast } from "../../ui";

/** Saving and deleting. Both need a connection, and call `onDone` only when they went through. */
export function useBattlefieldWrites(saved: Battlefield | undefined, onDone: () => void) {
  const { t } = useTranslation();
  const { api, queries, queryClient } = useAccount();
  const confirm = useConfirm();
  const toast = useToast();

  function finish(message: string) {
    void queries.invalidate("listBattlefields");
    void queries.invalidateTopic("games");
    toast({ message });
    onDone();
  }

  const saving = useMutation({
    mutationFn: (body: BattlefieldInput) =>
      saved
        ? api.updateBattlefield({ params: { id: saved.id }, body })
        : api.createBattlefield({ body }),
    onSuccess(battlefield) {
      const { queryKey } = queries.one("getBattlefield", { params: { id: battlefield.id } });
      queryClient.setQueryData(queryKey, battlefield);
      finish(t("battlefields.saved"));
    },
  });

  const deleting = useMutation({
    mutationFn: ({ id }: Battlefield) => api.deleteBattlefield({ params: { id } }),
    onSuccess: () => finish(t("battlefields.deletion.done")),
  });

  return {
    busy: saving.isPending || deleting.isPending,
    error: saving.error ?? deleting.error,
    save(input: BattlefieldInput) {
      deleting.reset();
      saving.mutate(input);
    },
    async askToDelete(battlefield: Battlefield) {
      const confirmed = await confirm({
        title: t("battlefields.deletion.title", { name: battlefield.name }),
        message: t("battlefields.deletion.message"),
        confirmLabel: t("common.delete"),
        destructive: true,
      });
      if (!confirmed) return;
      saving.reset();
      deleting.mutate(battlefield);
    },
  };
}
