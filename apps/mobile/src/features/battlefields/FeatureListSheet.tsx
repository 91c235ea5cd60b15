import type { BattlefieldFeature } from "@rtgo/shared";
import FileUp from "lucide-react-native/icons/file-up";
import { useTranslation } from "react-i18next";
import { PinSymbolView } from "../../map";
import { ListRow, ListSheet } from "../../ui";

interface FeatureListSheetProps {
  features: BattlefieldFeature[];
  onPick(feature: BattlefieldFeature): void;
  onImport(): void;
  onClose(): void;
}

export function FeatureListSheet({ features, onPick, onImport, onClose }: FeatureListSheetProps) {
  const { t } = useTranslation();
  return (
    <ListSheet
      title={t("battlefields.featureCount", { count: features.length })}
      onClose={onClose}
      header={<ListRow icon={FileUp} title={t("battlefields.import.action")} onPress={onImport} />}
      items={features}
      renderRow={(feature) => (
        <ListRow
          leading={
            <PinSymbolView
              symbol={{ kind: "place", category: feature.category }}
              color={feature.color}
            />
          }
          title={feature.name}
          subtitle={t("battlefields.feature.summary", {
            kind: t(`battlefields.kinds.${feature.kind}`),
            category: t(`map.categories.${feature.category}`),
          })}
          chevron
          onPress={() => onPick(feature)}
        />
      )}
    />
  );
}
