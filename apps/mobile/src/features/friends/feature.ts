import type { Feature } from "../../navigation";
import { BlockedPeopleScreen } from "./BlockedPeopleScreen";
import { FindFriendsScreen } from "./FindFriendsScreen";
import { FriendsTab } from "./FriendsTab";
import { RequestsBadge } from "./RequestsBadge";

export const friendsFeature: Feature = {
  tabs: { Friends: { component: FriendsTab, Badge: RequestsBadge } },
  screens: {
    FindFriends: { component: FindFriendsScreen, path: "find-friends" },
    BlockedPeople: { component: BlockedPeopleScreen, path: "account/blocked" },
  },
};
