import { useQuery } from "@tanstack/react-query";
import BatteryWarning from "lucide-react-native/icons/battery-warning";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useAccount } from "../../client-context";
import { hasBackgroundLocation, openAppSettings } from "../../native";
import { space } from "../../theme";
import { Banner, SectionHeader, SwitchRow, useConfirm, useToast } from "../../ui";
import { SimulatedWalkRow } from "../demo";

export function BackgroundLocationSection() {
  const { t } = useTranslation();
  const { location, foreground } = useAccount().device;
  const confirm = useConfirm();
  const toast = useToast();
  const { data: permission, refetch } = useQuery({
    queryKey: ["locationPermission"],
    queryFn: () => location.permission(),
    staleTime: 0,
  });
  // The user may be coming back from the phone's settings.
  useEffect(() => foreground.onChange(() => void refetch()), [foreground, refetch]);

  async function allow() {
    const agreed = await confirm({
      title: t("users.location.askTitle"),
      message: `${t("users.location.askMessage")} ${t("users.location.warning")}`,
      confirmLabel: t("users.location.allow"),
    });
    if (!agreed) return;
    const inUse = await location.askForeground();
    const { background } = inUse.foreground === "denied" ? inUse : await location.askBackground();
    await refetch();
    if (background) return;
    const action = { label: t("users.location.openSettings"), onPress: openAppSettings };
    toast({ message: t("users.location.refused"), action });
  }

  const isOn = permission?.background ?? false;
  const state = hasBackgroundLocation ? (isOn ? "on" : "off") : "unavailable";
  return (
    <>
      <SectionHeader title={t("users.location.title")} />
      <SwitchRow
        title={t("users.location.background")}
        subtitle={t(`users.location.${state}`)}
        disabled={!hasBackgroundLocation}
        value={isOn}
        // An app can't give a permission back: only the phone's settings can.
        onChange={(on) => void (on ? allow() : openAppSettings())}
      />
      <Banner
        tone="warning"
        icon={BatteryWarning}
        message={t("users.location.warning")}
        style={styles.warning}
      />
      <SimulatedWalkRow />
    </>
  );
}

const styles = StyleSheet.create({
  warning: { marginHorizontal: space.lg, marginBottom: space.md },
});
