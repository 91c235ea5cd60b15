import { useMemo } from "react";
import { StyleSheet } from "react-native";
import { splitAtLinks } from "../format/links";
import { Text } from "./Text";
import { useOpenUrl } from "./use-open-url";

/** A user's text, whose addresses and phone numbers can be tapped. */
export function LinkedText({ children }: { children: string }) {
  const openUrl = useOpenUrl();
  const parts = useMemo(() => splitAtLinks(children), [children]);
  return (
    <Text selectable>
      {parts.map(({ text, url }, index) =>
        url ? (
          <Text
            key={index}
            role="link"
            color="accentText"
            style={styles.link}
            onPress={() => openUrl(url)}
          >
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: "underline" } });
