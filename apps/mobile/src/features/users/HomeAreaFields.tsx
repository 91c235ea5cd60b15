import type { Place } from "@rtgo/shared";
import { useState } from "react";
import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { space } from "../../theme";
import { Button, PickerField, SwitchRow } from "../../ui";
import { PlaceSheet } from "../places";
import type { ProfileValues } from "./use-profile-form";

export function HomeAreaFields({ control }: { control: Control<ProfileValues> }) {
  const { t } = useTranslation();
  const [picking, setPicking] = useState(false);
  const { field: discoverable } = useController({ control, name: "discoverable" });
  const { field: home, fieldState } = useController({ control, name: "home" });
  const place: Place | null = home.value;

  return (
    <>
      <View style={styles.fullWidth}>
        <SwitchRow
          title={t("users.profile.discoverable")}
          subtitle={t("users.profile.discoverableHint")}
          value={discoverable.value}
          onChange={discoverable.onChange}
        />
      </View>
      <PickerField
        label={t("users.profile.home")}
        placeholder={t("users.profile.homePlaceholder")}
        hint={t("users.profile.homeHint")}
        error={fieldState.invalid && discoverable.value ? t("users.profile.homeNeeded") : undefined}
        value={place?.label}
        onPress={() => setPicking(true)}
      />
      {place && (
        <Button
          variant="plain"
          label={t("users.profile.removeHome")}
          onPress={() => {
            discoverable.onChange(false);
            home.onChange(null);
          }}
        />
      )}
      <PlaceSheet
        open={picking}
        title={t("users.profile.home")}
        onClose={() => setPicking(false)}
        onPick={home.onChange}
      />
    </>
  );
}

const styles = StyleSheet.create({ fullWidth: { marginHorizontal: -space.lg } });
