import type { GameId } from "@rtgo/shared";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useAccount } from "../../client-context";
import { space, toneColors, useTheme } from "../../theme";
import { Button, ButtonRow, Text } from "../../ui";

/** Marker changes that were refused while access had run out. They may be old, so the user decides. */
export function UnsentMarkersBanner({ gameId }: { gameId: GameId }) {
  const { t } = useTranslation();
  const { live, report } = useAccount();
  const { store, retry, discard } = live.unsentMarkers;
  const { ground } = toneColors(useTheme().colors, "warning");
  const names = useStore(store)
    .filter(({ payload }) => payload.gameId === gameId)
    .map(({ payload: { action, name } }) =>
      t(action === "add" ? "live.marker.unsentMarker" : "live.marker.unsentRemoval", { name }),
    );
  if (names.length === 0) return null;
  return (
    <View aria-live="polite" style={[styles.banner, { backgroundColor: ground }]}>
      <Text variant="secondary" numberOfLines={2}>
        {t("live.marker.unsent", { names: names.join(", ") })}
      </Text>
      <ButtonRow>
        <Button size="small" label={t("common.retry")} onPress={() => retry().catch(report)} />
        <Button
          size="small"
          variant="secondary"
          label={t("live.marker.discard")}
          onPress={discard}
        />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({ banner: { gap: space.sm, padding: space.md } });
