import { type BattlefieldDraft, isRefusal } from "@rtgo/client";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useAccount } from "../../client-context";
import { Banner, useConfirm, useErrorText } from "../../ui";

/** Says why the server does not have what is on screen, and offers the way on. */
export function DraftBanner({ draft, onSave }: { draft: BattlefieldDraft; onSave(): void }) {
  const { t } = useTranslation();
  const { battlefields } = useAccount();
  const errorText = useErrorText();
  const confirm = useConfirm();
  const { key, base, refusal } = draft;
  const isWaiting = useStore(battlefields.waiting).some(({ payload }) => payload.key === key);
  const merge = useMutation({ mutationFn: () => battlefields.mergeWithNewest(key) });

  function saveAsNew() {
    battlefields.edit(key, undefined, () => ({ base: null }));
    onSave();
  }

  async function discard() {
    const confirmed = await confirm({
      title: t("common.unsaved.title"),
      confirmLabel: t("common.unsaved.discard"),
      cancelLabel: t("common.unsaved.keep"),
      destructive: true,
    });
    if (confirmed) battlefields.discard(key);
  }

  if (refusal?.code === "not_found" || isRefusal(merge.error, "not_found")) {
    const action = { label: t("battlefields.draft.saveAsNew"), onPress: saveAsNew };
    return <Banner tone="warning" message={t("battlefields.draft.deleted")} action={action} />;
  }
  if (refusal?.code === "stale_battlefield") {
    const action = { label: t("battlefields.draft.merge"), onPress: () => merge.mutate() };
    return <Banner tone="warning" message={errorText(merge.error ?? refusal)} action={action} />;
  }
  if (refusal) return <Banner tone="danger" message={errorText(refusal)} />;
  if (!base || isWaiting) return null;
  const action = { label: t("battlefields.draft.discard"), onPress: discard };
  return <Banner message={t("battlefields.draft.unsaved")} action={action} />;
}
