import type { Feature } from "../../../navigation";
import { InviteFriendsScreen } from "./InviteFriendsScreen";
import { RefusalToasts } from "./RefusedAnswers";

export const invitationsFeature: Feature = {
  screens: { InviteFriends: { component: InviteFriendsScreen, path: "game/:gameId/invite" } },
  Overlay: RefusalToasts,
};
