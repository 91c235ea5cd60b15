import { useIsFocused } from "@react-navigation/native";
import { useToastsClearOf } from "./toast-place";

/** While its screen is on top, keeps toasts above a bar of this height, or off the whole body. */
export function ClearOfToasts({ area }: { area: number | "body" }) {
  useToastsClearOf(useIsFocused() ? area : 0);
  return null;
}
