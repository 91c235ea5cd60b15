import { compareNames } from "@rtgo/client";
import type { Person } from "@rtgo/shared";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { matchesSearch } from "../../format/search";
import { space } from "../../theme";
import { Avatar, ListRow, SheetField, Text } from "../../ui";

const MAX_SHOWN = 30;
const SEARCH_FROM = 9;

export function PlayerPicker(props: { players: Person[]; onChoose(player: Person): void }) {
  const { players, onChoose } = props;
  const { t } = useTranslation();
  const [typed, setTyped] = useState("");
  const found = players
    .filter((player) => matchesSearch(player, typed))
    .sort((a, b) => compareNames(a.displayName, b.displayName));
  const hidden = found.length - MAX_SHOWN;

  return (
    <>
      {players.length >= SEARCH_FROM && (
        <View style={styles.padded}>
          <SheetField
            label={t("chat.findPlayer")}
            value={typed}
            onChangeText={setTyped}
            autoCorrect={false}
          />
        </View>
      )}
      {found.slice(0, MAX_SHOWN).map((player) => (
        <ListRow
          key={player.id}
          title={player.displayName}
          subtitle={`@${player.username}`}
          leading={<Avatar person={player} />}
          onPress={() => onChoose(player)}
        />
      ))}
      {(hidden > 0 || found.length === 0) && (
        <Text color="mutedText" style={styles.padded}>
          {hidden > 0
            ? t("chat.morePlayers", { count: hidden })
            : t(typed.trim() ? "chat.noMatch" : "chat.noPlayers")}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
