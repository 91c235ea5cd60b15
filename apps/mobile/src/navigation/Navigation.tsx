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

const withProviders = (app: ReactNode) =>
  features.reduceRight(
    (inner, { Provider }) => (Provider ? <Provider>{inner}</Provider> : inner),
    app,
  );

const each = (part: "Strip" | "Overlay") =>
  features.map(({ [part]: Part }, index) => Part && <Part key={index} />);

/**
 * Mounted anew for each stage and user. Links are followed only once signed in, so one that came
 * earlier opens then.
 */
export function Navigation({ stage }: { stage: Stage }) {
  const { t } = useTranslation();
  const { dark, colors } = useTheme();
  const signedIn = stage === "screens";
  const [onTabs, setOnTabs] = useState(signedIn);
  const base = dark ? DarkTheme : DefaultTheme;

  const app = (
    <PortalProvider>
      <Frame underBand={onTabs} strips={signedIn && each("Strip")}>
        <Stack stage={stage} onFocus={(name) => setOnTabs(name === "Home")} />
      </Frame>
      {signedIn && each("Overlay")}
    </PortalProvider>
  );
  return (
    <NavigationContainer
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
