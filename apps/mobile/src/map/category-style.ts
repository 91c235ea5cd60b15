import type { Category } from "@rtgo/shared";
import type { LucideIcon } from "lucide-react-native";
import Flag from "lucide-react-native/icons/flag";
import House from "lucide-react-native/icons/house";
import Route from "lucide-react-native/icons/route";
import SquareDashed from "lucide-react-native/icons/square-dashed";
import Target from "lucide-react-native/icons/target";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { PIN_COLORS } from "./palette";

export const CATEGORY_STYLE: Record<Category, { icon: LucideIcon; color: string }> = {
  objective: { icon: Target, color: PIN_COLORS.red },
  base: { icon: House, color: PIN_COLORS.blue },
  rally: { icon: Flag, color: PIN_COLORS.green },
  hazard: { icon: TriangleAlert, color: PIN_COLORS.yellow },
  route: { icon: Route, color: PIN_COLORS.orange },
  zone: { icon: SquareDashed, color: PIN_COLORS.purple },
};
