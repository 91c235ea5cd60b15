import type { BattlefieldFeature } from "@rtgo/shared";
import { useTranslation } from "react-i18next";
import { PinSymbolView } from "../../map";
import { ListRow, ListSheet } from "../../ui";

interface FeatureListSheetProps {
  features: BattlefieldFeature[];
  onPick(feature: BattlefieldFeature): void;
  onClose(): void;
}

export function FeatureListSheet({ features, onPick, onClose }: FeatureListSheetProps) {
  const { t } = useTranslation();
  return (
    <ListSheet
      title={t("battlefields.featureCount", { count: features.length })}
      onClose={onClose}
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
