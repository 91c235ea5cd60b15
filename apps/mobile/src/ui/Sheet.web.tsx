// The sheet's libraries are a quarter of the app's weight, and no first screen shows a sheet.
import { NoConnection } from "@rtgo/client";
import { useEffect, useEffectEvent } from "react";
import { useStore } from "zustand";
import { createStore } from "zustand/vanilla";
import { useErrorText } from "../i18n/use-error-text";
import type * as Views from "./SheetViews";
import { useToast } from "./Toast";

const loaded = createStore<{ views?: typeof Views }>(() => ({}));

/** Call it once the first screen is up. If it fails, the next sheet to open tries again. */
export const loadSheets = () =>
  import("./SheetViews").then(
    (views) => loaded.setState({ views }),
    () => {},
  );

function useViews(open: boolean, onClose: () => void) {
  const toast = useToast();
  const errorText = useErrorText();
  const { views } = useStore(loaded);
  const closeIfMissing = useEffectEvent(() => {
    if (loaded.getState().views) return;
    toast({ message: errorText(new NoConnection()) });
    onClose();
  });
  useEffect(() => {
    if (open && !views) void loadSheets().then(() => closeIfMissing());
  }, [open, views]);
  return views;
}

export function Sheet(props: Views.SheetProps) {
  const views = useViews(props.open, props.onClose);
  return views ? <views.Sheet {...props} /> : null;
}

export function ListSheet<Item extends { id: string }>(props: Views.ListSheetProps<Item>) {
  const views = useViews(true, props.onClose);
  return views ? <views.ListSheet {...props} /> : null;
}
