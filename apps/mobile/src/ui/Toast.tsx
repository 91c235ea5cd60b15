import { SECOND } from "@rtgo/shared";
import X from "lucide-react-native/icons/x";
import { createContext, use, useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, View } from "react-native";
import { makeStyles, radius, space, target, textScale, useLargeText } from "../theme";
import type { Action } from "./action";
import { IconButton } from "./IconButton";
import { Pressable } from "./Pressable";
import { Text } from "./Text";
import { ObstaclesContext, useToastPlace } from "./toast-place";

interface Toast {
  message: string;
  action?: Action;
  durationMs?: number;
  /** Cuts a message that can be read in full elsewhere. */
  maxLines?: number;
}

const PLAIN_MS = 4 * SECOND;
const WITH_ACTION_MS = 8 * SECOND;

const ToastContext = createContext((_toast: Toast | null) => {});

/** `toast({ message, action })` replaces the toast on show, and is spoken. `null` clears it. */
export const useToast = () => use(ToastContext);

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<Toast | null>(null);
  const { place, changeObstacles } = useToastPlace();
  const styles = useStyles();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const shownMs = toast.durationMs ?? (toast.action ? WITH_ACTION_MS : PLAIN_MS);
    const timer = setTimeout(() => setToast(null), shownMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      <ObstaclesContext value={changeObstacles}>{children}</ObstaclesContext>
      {/* A browser announces changes only inside a status region that is already there. */}
      <View role="status" testID="toast" style={[styles.place, place]}>
        {toast && <ToastCard {...toast} onClose={() => setToast(null)} />}
      </View>
    </ToastContext>
  );
}

function ToastCard({ message, action, maxLines, onClose }: Toast & { onClose(): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const stacked = useLargeText();
  const button = action && (
    <Pressable
      role="button"
      onPress={() => {
        onClose();
        action.onPress();
      }}
      style={({ pressed }) => [styles.action, pressed && styles.pressed]}
    >
      <Text bold color="toastAction" maxFontSizeMultiplier={textScale.chrome}>
        {action.label}
      </Text>
    </Pressable>
  );
  return (
    <View style={styles.card}>
      <View style={styles.message}>
        <Text
          variant="secondary"
          color="onToast"
          numberOfLines={maxLines}
          maxFontSizeMultiplier={textScale.chrome}
        >
          {message}
        </Text>
        {stacked && button}
      </View>
      {!stacked && button}
      <IconButton icon={X} label={t("common.dismiss")} color="onToast" onPress={onClose} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  place: { position: "absolute", left: space.md, right: space.md },
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingLeft: space.lg,
    borderRadius: radius.button,
    backgroundColor: colors.toast,
  },
  message: { flex: 1, paddingVertical: space.md },
  action: { minHeight: target.least, minWidth: target.least, justifyContent: "center" },
  pressed: { opacity: 0.6 },
}));
