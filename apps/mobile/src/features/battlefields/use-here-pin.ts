import { useIsFocused } from "@react-navigation/native";
import { SECOND } from "@rtgo/shared";
import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useAccount } from "../../client-context";
import { type MapPin, TONE_COLORS } from "../../map";

const REFRESH_MS = 10 * SECOND;

/** A dot where the user is, once they have allowed location. It asks for nothing and sends nothing. */
export function useHerePin() {
  const { t } = useTranslation();
  const { location, foreground } = useAccount().device;
  const { data: fix, refetch } = useQuery({
    queryKey: ["here"],
    async queryFn() {
      const isAllowed = (await location.permission()).foreground === "granted";
      return isAllowed && foreground.current() ? location.current() : null;
    },
    enabled: useIsFocused(),
    refetchInterval: REFRESH_MS,
    gcTime: 0,
  });
  const pins = useMemo((): MapPin[] => {
    if (!fix) return [];
    const label = t("map.you");
    const look = { symbol: { kind: "vertex" }, color: TONE_COLORS.accent } as const;
    const at = { lat: fix.lat, lng: fix.lng };
    return [{ ...look, id: "here", at, label, description: label, highlighted: true, inert: true }];
  }, [fix, t]);
  return { pins, refresh: refetch };
}
