import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useAccount } from "../../client-context";
import { useErrorText, useToast } from "../../ui";

/** Says why the server refused a marker change, on whichever screen the user is by then. */
export function UndoneMarkerToasts() {
  const { t } = useTranslation();
  const toast = useToast();
  const errorText = useErrorText();
  const { undoneMarkers } = useAccount().live;
  const latest = useStore(undoneMarkers).at(-1);

  useEffect(() => {
    if (!latest) return;
    const { action, name, error } = latest;
    toast({ message: t(`live.marker.undone.${action}`, { name, reason: errorText(error) }) });
    undoneMarkers.setState([], true);
  }, [latest, undoneMarkers, toast, t, errorText]);

  return null;
}
