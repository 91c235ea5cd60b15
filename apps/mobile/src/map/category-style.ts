import type { Category } from "@rtgo/shared";
import type { LucideIcon, LucideIconData } from "lucide-react-native";
import Flag, { __iconData as flag } from "lucide-react-native/icons/flag";
import House, { __iconData as house } from "lucide-react-native/icons/house";
import Route, { __iconData as route } from "lucide-react-native/icons/route";
import SquareDashed, { __iconData as squareDashed } from "lucide-react-native/icons/square-dashed";
import Target, { __iconData as target } from "lucide-react-native/icons/target";
import Warning, {
  __iconData as warning,
} from "lucide-react-native/icons/triangle-exclamation-point";
import { PIN_COLORS } from "./palette";

/** An icon as a component, and as the strokes that a canvas can paint. */
export interface Glyph {
  icon: LucideIcon;
  strokes: LucideIconData;
}

export const CATEGORY_STYLE: Record<Category, Glyph & { color: string }> = {
  objective: { icon: Target, strokes: target, color: PIN_COLORS.red },
  base: { icon: House, strokes: house, color: PIN_COLORS.blue },
  rally: { icon: Flag, strokes: flag, color: PIN_COLORS.green },
  hazard: { icon: Warning, strokes: warning, color: PIN_COLORS.yellow },
  route: { icon: Route, strokes: route, color: PIN_COLORS.orange },
  zone: { icon: SquareDashed, strokes: squareDashed, color: PIN_COLORS.purple },
};
