import type { Feature } from "../../navigation";
import { AccountTab } from "./AccountTab";
import { DeleteAccountScreen } from "./DeleteAccountScreen";
import { ProfileEditScreen, ProfileSetupScreen } from "./ProfileScreens";

export const usersFeature: Feature = {
  tabs: { Account: { component: AccountTab } },
  profileSetupScreens: { ProfileSetup: { component: ProfileSetupScreen } },
  screens: {
    ProfileEdit: { component: ProfileEditScreen, path: "account/profile" },
    DeleteAccount: { component: DeleteAccountScreen, path: "account/delete" },
  },
};
