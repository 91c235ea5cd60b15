import type { Place } from "@rtgo/shared";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import MapPin from "lucide-react-native/icons/map-pin";
import Search from "lucide-react-native/icons/search";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { useAccount } from "../../client-context";
import { space, target } from "../../theme";
import { ListRow, Loaded, Sheet, SheetField, Text, useSettledText } from "../../ui";

const MAX_SHOWN = 6;

interface PlaceSheetProps {
  open: boolean;
  title: string;
  onClose(): void;
  /** The sheet closes by itself afterwards. */
  onPick(place: Place): void;
}

export function PlaceSheet({ open, title, onClose, onPick }: PlaceSheetProps) {
  return (
    <Sheet open={open} title={title} onClose={onClose} flush>
      <PlaceSearch
        onPick={(place) => {
          Keyboard.dismiss();
          onClose();
          onPick(place);
        }}
      />
    </Sheet>
  );
}

function PlaceSearch({ onPick }: Pick<PlaceSheetProps, "onPick">) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState("");
  const q = useSettledText(typed);
  const found = useQuery({
    ...useAccount().queries.one("searchPlaces", { query: { q } }),
    enabled: q !== "",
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

  return (
    <>
      <View style={styles.inset}>
        <SheetField
          label={t("places.search")}
          placeholder={t("places.search")}
          hideLabel
          icon={Search}
          autoFocus
          autoCorrect={false}
          maxLength={100}
          value={typed}
          onChangeText={setTyped}
        />
      </View>
      <View style={styles.results}>
        {q === "" ? (
          note(t("places.prompt"))
        ) : (
          <Loaded query={found}>
            {({ items }) =>
              items.length > 0 ? items.slice(0, MAX_SHOWN).map(row) : note(t("places.none"))
            }
          </Loaded>
        )}
      </View>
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
