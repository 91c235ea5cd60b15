import type { Feature } from "../../navigation";
import { LegalScreen } from "../entitlements/LegalScreen";
import { CodeScreen } from "./CodeScreen";
import { EmailScreen } from "./EmailScreen";
import { ResetPasswordScreen } from "./ResetPasswordScreen";
import { WelcomeScreen } from "./WelcomeScreen";

export const authFeature: Feature = {
  signedOutScreens: {
    Welcome: { component: WelcomeScreen, options: { headerShown: false } },
    Email: { component: EmailScreen },
    Code: { component: CodeScreen },
    ResetPassword: { component: ResetPasswordScreen },
    Legal: { component: LegalScreen },
  },
};
