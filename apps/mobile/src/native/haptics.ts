import * as Haptics from "expo-haptics";
import { Vibration } from "react-native";

const PATTERNS = {
  tap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  // A full buzz, since a haptic tick is not felt through a glove.
  message: async () => Vibration.vibrate(),
};

export function vibrate(pattern: keyof typeof PATTERNS): void {
  // A phone with no motor is no reason to fail the action that it would have confirmed.
  PATTERNS[pattern]().catch(() => {});
}
