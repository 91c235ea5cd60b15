import { useNavigation } from "@react-navigation/native";
import type { BattlefieldDraft } from "@rtgo/client";
import MapIcon from "lucide-react-native/icons/map";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useAccount } from "../../client-context";
import { ListRow, Text } from "../../ui";

export function DraftRow({
  draft: { key, base, name, features, refusal },
}: {
  draft: BattlefieldDraft;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWaiting = useStore(useAccount().battlefields.waiting).some(
    ({ payload }) => payload.key === key,
  );
  const status = refusal ? "battlefields.draft.refused" : "battlefields.draft.unsaved";
  return (
    <ListRow
      icon={MapIcon}
      title={name.trim() || t("battlefields.unnamed")}
      subtitle={t("battlefields.featureCount", { count: features.length })}
      bold
      chevron
      onPress={() =>
        navigation.navigate("BattlefieldEditor", { battlefieldId: base?.id, draftKey: key })
      }
    >
      <Text variant="secondary" bold color={refusal ? "errorText" : "secondaryText"}>
        {t(isWaiting ? "common.waitingToSend" : status)}
      </Text>
    </ListRow>
  );
}
