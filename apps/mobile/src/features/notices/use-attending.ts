import { useIsFocused } from "@react-navigation/native";
import { useSyncExternalStore } from "react";
import { useAccount, useOffline } from "../../client-context";

/** Whether the user is looking at this screen, and the server can be told so. */
export function useAttending(): boolean {
  const { foreground } = useAccount().device;
  const onScreen = useSyncExternalStore(foreground.onChange, foreground.current);
  const focused = useIsFocused();
  const offline = useOffline();
  return onScreen && focused && !offline;
}
