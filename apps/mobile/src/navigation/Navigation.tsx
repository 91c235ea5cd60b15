import { PortalProvider } from "@gorhom/portal";
import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useTheme } from "../theme";
import { ConfirmProvider } from "../ui/Confirm";
import { ToastProvider } from "../ui/Toast";
import { Frame } from "./Frame";
import { features, linking, type Stage } from "./registry";
import { Stack } from "./Stack";
import { useSignedOutLinks } from "./use-signed-out-links";

const withProviders = (app: ReactNode) =>
  features.reduceRight(
    (inner, { Provider }) => (Provider ? <Provider>{inner}</Provider> : inner),
    app,
  );

const each = (part: "Strip" | "SignInStrip" | "Overlay") =>
  features.map(({ [part]: Part }, index) => Part && <Part key={index} />);

/**
 * Mounted anew for each stage and user. A link that came before signing in opens afterwards.
 */
export function Navigation({ stage }: { stage: Stage }) {
  const { t } = useTranslation();
  const { dark, colors } = useTheme();
  const signedIn = stage === "screens";
  const [onTabs, setOnTabs] = useState(signedIn);
  const signedOutLinks = useSignedOutLinks(stage === "signedOutScreens");
  const base = dark ? DarkTheme : DefaultTheme;

  const app = (
    <PortalProvider>
      <Frame underBand={onTabs} strips={each(signedIn ? "Strip" : "SignInStrip")}>
        <Stack stage={stage} onFocus={(name) => setOnTabs(name === "Home")} />
      </Frame>
      {signedIn && each("Overlay")}
    </PortalProvider>
  );
  return (
    <NavigationContainer
      {...signedOutLinks}
      linking={signedIn ? linking : undefined}
      theme={{ ...base, colors: { ...base.colors, background: colors.page } }}
      documentTitle={{ formatter: () => t("common.appName") }}
    >
      <ConfirmProvider>
        <ToastProvider>{signedIn ? withProviders(app) : app}</ToastProvider>
      </ConfirmProvider>
    </NavigationContainer>
  );
}
