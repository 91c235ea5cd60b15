import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useHeader, type ScreenProps } from "../../navigation";
import { space } from "../../theme";
import { Screen, Text } from "../../ui";

export function LegalScreen({ route }: ScreenProps<"Legal">) {
  const { t } = useTranslation();
  const document = route.params.document === "privacy" ? "privacy" : "terms";
  useHeader(t(`legal.${document}.title`));
  return (
    <Screen padded>
      {t(`legal.${document}.sections`, { returnObjects: true }).map(({ heading, body }) => (
        <View key={heading} style={{ gap: space.xs }}>
          <Text role="heading" bold>
            {heading}
          </Text>
          <Text color="secondaryText">{body}</Text>
        </View>
      ))}
    </Screen>
  );
}
