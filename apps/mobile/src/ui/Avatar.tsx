import type { Person } from "@rtgo/shared";
import { StyleSheet, Text, View } from "react-native";
import { avatarColors, radius, useTheme } from "../theme";

interface AvatarProps {
  person: Pick<Person, "id" | "displayName" | "avatarUrl">;
  size?: number;
}

function initials(name: string): string {
  const words = name.split(/\s+/).filter((word) => /^[\p{L}\p{N}]/u.test(word));
  return words
    .slice(0, 2)
    .map((word) => Array.from(word)[0])
    .join("")
    .toUpperCase();
}

function colorOf(id: string) {
  const sum = Array.from(id).reduce((total, char) => total + char.charCodeAt(0), 0);
  return avatarColors[sum % avatarColors.length];
}

/** A person's photo over their initials. It is decoration: the name is always written beside it. */
export function Avatar({ person, size = 40 }: AvatarProps) {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: colorOf(person.id) }]}
    >
      <Text
        allowFontScaling={false}
        style={{ fontSize: size * 0.4, fontWeight: "700", color: colors.onFill }}
      >
        {initials(person.displayName)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radius.field,
  },
});
