import type { ActivityType } from "./contract";

/** In English, for the app and for what the server writes itself. */
export const ACTIVITY_NAMES = {
  airsoft: "Airsoft",
  paintball: "Paintball",
  hunting: "Hunting",
  search_and_rescue: "Search and rescue",
  boat_fishing: "Boat fishing",
  hiking: "Hiking",
  group_travel: "Group travel",
  police: "Police exercise",
  fire: "Fire exercise",
  military: "Military exercise",
  other: "Other",
} as const satisfies Record<ActivityType, string>;
