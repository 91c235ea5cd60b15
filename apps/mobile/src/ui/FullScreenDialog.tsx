import { Portal } from "@gorhom/portal";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTheme } from "../theme";
import { DialogHeader } from "./DialogHeader";
import { useToastsClearOf } from "./toast-place";
import { useDismiss } from "./use-dismiss";

interface FullScreenDialogProps {
  title: string;
  onClose(): void;
  /** Drawn at the app's root, so it sees the app's contexts but not those of its screen. */
  children: ReactNode;
}

/** In place of a sheet, for what takes drags itself, such as a map. It is open while mounted. */
export function FullScreenDialog({ title, onClose, children }: FullScreenDialogProps) {
  const { top: paddingTop, bottom: paddingBottom } = useSafeAreaInsets();
  const backgroundColor = useTheme().colors.page;
  useDismiss(onClose);
  useToastsClearOf("body");
  return (
    <Portal>
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[StyleSheet.absoluteFill, { paddingTop, paddingBottom, backgroundColor }]}
      >
        <DialogHeader title={title} onClose={onClose} />
        {children}
      </View>
    </Portal>
  );
}
