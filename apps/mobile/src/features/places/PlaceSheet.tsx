import { type LatLng, parseCoordinates, type Place } from "@rtgo/shared";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import MapPin from "lucide-react-native/icons/map-pin";
import Search from "lucide-react-native/icons/search";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { useAccount } from "../../client-context";
import { space, target } from "../../theme";
import { ListRow, Loaded, Sheet, SheetField, Text, useSettledText } from "../../ui";
import { useCoordinatesText } from "./use-coordinates-text";

const MAX_SHOWN = 6;
const MAX_TOWN_CHARACTERS = 100;

interface PlaceSheetProps {
  open: boolean;
  title: string;
  onClose(): void;
  /** The sheet closes by itself afterwards. */
  onPick(place: Place): void;
  /** Takes typed coordinates. Without it only towns are found, as for a home area. */
  onPickPoint?(at: LatLng): void;
}

export function PlaceSheet({ open, title, onClose, onPick, onPickPoint }: PlaceSheetProps) {
  function closeThen<Picked>(pick: (picked: Picked) => void) {
    return (picked: Picked) => {
      Keyboard.dismiss();
      onClose();
      pick(picked);
    };
  }
  return (
    <Sheet open={open} title={title} onClose={onClose} flush>
      <PlaceSearch onPick={closeThen(onPick)} onPickPoint={onPickPoint && closeThen(onPickPoint)} />
    </Sheet>
  );
}

function PlaceSearch({ onPick, onPickPoint }: Pick<PlaceSheetProps, "onPick" | "onPickPoint">) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState("");
  const coordinatesText = useCoordinatesText();
  const settled = useSettledText(typed);
  // Read on the phone, so that it needs no signal.
  const point = parseCoordinates(settled);
  const q = settled.slice(0, MAX_TOWN_CHARACTERS);
  const label = t(onPickPoint ? "places.searchWithPoints" : "places.search");
  const found = useQuery({
    ...useAccount().queries.one("searchPlaces", { query: { q } }),
    enabled: q !== "" && !point,
    placeholderData: keepPreviousData,
  });

  const note = (text: string) => (
    <Text color="mutedText" style={styles.inset}>
      {text}
    </Text>
  );
  const row = (place: Place, index: number) => {
    const [town = "", ...area] = place.label.split(", ");
    return (
      <ListRow
        key={index}
        icon={MapPin}
        title={town}
        subtitle={area.join(", ")}
        onPress={() => onPick(place)}
      />
    );
  };

  function results() {
    if (q === "") return note(t(onPickPoint ? "places.promptWithPoints" : "places.prompt"));
    if (!point) {
      return (
        <Loaded query={found}>
          {({ items }) =>
            items.length > 0 ? items.slice(0, MAX_SHOWN).map(row) : note(t("places.none"))
          }
        </Loaded>
      );
    }
    if (!onPickPoint) return note(t("places.prompt"));
    if (typeof point === "string") return note(t(`reasons.${point}`));
    return (
      <ListRow
        icon={MapPin}
        title={coordinatesText(point)}
        subtitle={t("places.usePoint")}
        // Until the typing settles, the row is that of the text before.
        disabled={settled !== typed.trim()}
        onPress={() => onPickPoint(point)}
      />
    );
  }

  return (
    <>
      <View style={styles.inset}>
        <SheetField
          label={label}
          placeholder={label}
          hideLabel
          icon={Search}
          autoFocus
          autoCorrect={false}
          maxLength={2000}
          value={typed}
          onChangeText={setTyped}
        />
      </View>
      <View style={styles.results}>{results()}</View>
      <Text variant="caption" color="mutedText" style={styles.inset}>
        {t("places.credit")}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  // Room for a full list, so that the sheet keeps its height while the user types.
  results: { minHeight: MAX_SHOWN * (target.button + space.lg) },
});
