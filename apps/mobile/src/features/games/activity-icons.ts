import type { ActivityType } from "@rtgo/shared";
import type { LucideIcon } from "lucide-react-native";
import Bus from "lucide-react-native/icons/bus";
import Crosshair from "lucide-react-native/icons/crosshair";
import Fish from "lucide-react-native/icons/fish";
import Flag from "lucide-react-native/icons/flag";
import Flame from "lucide-react-native/icons/flame";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import Mountain from "lucide-react-native/icons/mountain";
import PaintBucket from "lucide-react-native/icons/paint-bucket";
import Shield from "lucide-react-native/icons/shield";
import Swords from "lucide-react-native/icons/swords";
import Trees from "lucide-react-native/icons/trees";

export const ACTIVITY_ICONS: Record<ActivityType, LucideIcon> = {
  airsoft: Crosshair,
  paintball: PaintBucket,
  hunting: Trees,
  search_and_rescue: LifeBuoy,
  boat_fishing: Fish,
  hiking: Mountain,
  group_travel: Bus,
  police: Shield,
  fire: Flame,
  military: Swords,
  other: Flag,
};
