import Link from "lucide-react-native/icons/link";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useClient } from "../../../client-context";
import { Strip } from "../../../ui";

/** Says what signing in will accept, since the phone may have changed hands since the tap. */
export function PendingLinkStrip() {
  const { t } = useTranslation();
  const { pendingLink } = useClient();
  const pending = useStore(pendingLink.store);
  if (!pending) return null;
  return (
    <Strip
      fill="accent"
      icon={Link}
      message={t("links.accepting", { title: pending.gameTitle })}
      action={{ label: t("common.cancel"), onPress: pendingLink.forget }}
    />
  );
}
