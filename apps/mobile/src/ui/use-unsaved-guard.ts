import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { useConfirm } from "./Confirm";

/**
 * Asks before a screen with unsaved changes is left.
 * Call the returned function after saving, just before navigating away.
 */
export function useUnsavedGuard(unsaved: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const saved = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    const leave =
      saved.current ||
      (await confirm({
        title: t("common.unsaved.title"),
        message: t("common.unsaved.message"),
        confirmLabel: t("common.unsaved.discard"),
        cancelLabel: t("common.unsaved.keep"),
        destructive: true,
      }));
    if (leave) navigation.dispatch(data.action);
  });

  return () => {
    saved.current = true;
  };
}
