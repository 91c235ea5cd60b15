import LocateOff from "lucide-react-native/icons/locate-off";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import { useAccount } from "../../client-context";
import { openAppSettings, openLocationSettings } from "../../native";
import { Banner, useToast } from "../../ui";

/** Says so when the team can't see the user, or not where the user really is. */
export function LocationBanner() {
  const { t } = useTranslation();
  const toast = useToast();
  const { live, report } = useAccount();
  const { on, permission, problem } = useStore(live.sharing);
  if (!permission) return null;

  const look = { tone: "warning", style: styles.banner } as const;
  const settings = {
    label: t("live.location.openSettings"),
    async onPress() {
      if (!(await openAppSettings())) toast({ message: t("live.location.browserSettings") });
    },
  };
  if (permission.foreground !== "granted") {
    const ask = {
      label: t("live.location.allow"),
      onPress: () => live.askPermission().catch(report),
    };
    const switchOn = { ...settings, onPress: () => openLocationSettings().catch(report) };
    const isOff = permission.foreground === "off";
    return (
      <Banner
        {...look}
        icon={LocateOff}
        title={t("live.location.viewOnly")}
        message={t(isOff ? "live.location.switchedOff" : "live.location.viewOnlyMessage")}
        action={{ unasked: ask, denied: settings, off: switchOn }[permission.foreground]}
      />
    );
  }
  if (!on) return null;
  if (!permission.precise)
    return <Banner {...look} message={t("live.location.approximate")} action={settings} />;
  return problem && <Banner {...look} message={t("live.location.refused")} />;
}

const styles = StyleSheet.create({ banner: { borderRadius: 0 } });
