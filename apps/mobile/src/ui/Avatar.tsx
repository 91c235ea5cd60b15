import { mediaKeyOf, type Person } from "@rtgo/shared";
import { useQuery } from "@tanstack/react-query";
import { Image } from "expo-image";
import { StyleSheet, Text, View } from "react-native";
import { useAccount } from "../client-context";
import { initials } from "../format";
import { avatarColors, radius, useTheme } from "../theme";

interface AvatarProps {
  person: Pick<Person, "id" | "displayName" | "avatarUrl">;
  size?: number;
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
      {person.avatarUrl && <Photo path={person.avatarUrl} />}
    </View>
  );
}

/** The photo needs the user's token, which a browser's image element can't send. */
function Photo({ path }: { path: string }) {
  const { api } = useAccount();
  const { data: uri } = useQuery({
    queryKey: ["avatar", path],
    // A new photo gets a new key.
    staleTime: Infinity,
    async queryFn() {
      const { bytes, type } = await api.getMedia({ params: { key: mediaKeyOf(path) } });
      const binary = Array.from(bytes, (byte) => String.fromCharCode(byte)).join("");
      return `data:${type};base64,${btoa(binary)}`;
    },
  });
  return uri && <Image testID="avatar-photo" source={{ uri }} style={StyleSheet.absoluteFill} />;
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radius.field,
  },
});
