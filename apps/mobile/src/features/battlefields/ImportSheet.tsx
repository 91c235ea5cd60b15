import { type BattlefieldFeature, exceededBattlefieldLimit, type SiteImport } from "@rtgo/shared";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { space } from "../../theme";
import {
  Banner,
  Button,
  ListRow,
  ListSheet,
  LoadingState,
  SectionHeader,
  Sheet,
  useErrorText,
} from "../../ui";
import { BattlefieldPreview } from "./BattlefieldPreview";
import type { SiteImporter } from "./use-site-import";

interface ImportSheetProps {
  importer: SiteImporter;
  /** What the battlefield already holds. */
  drawn: BattlefieldFeature[];
  onAdd(features: BattlefieldFeature[]): void;
}

/** Open from when a file is picked until its features are added or turned down. */
export function ImportSheet({ importer: { reading, pick }, drawn, onAdd }: ImportSheetProps) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  if (reading.data) {
    return (
      <ImportPreview site={reading.data} drawn={drawn} onAdd={onAdd} onClose={reading.reset} />
    );
  }
  return (
    <Sheet open={!reading.isIdle} title={t("battlefields.import.title")} onClose={reading.reset}>
      {reading.error ? (
        <>
          <Banner tone="danger" message={errorText(reading.error)} />
          <Button label={t("battlefields.import.again")} variant="secondary" onPress={pick} />
        </>
      ) : (
        <LoadingState />
      )}
    </Sheet>
  );
}

interface ImportPreviewProps extends Omit<ImportSheetProps, "importer"> {
  site: SiteImport;
  onClose(): void;
}

function ImportPreview({ site, drawn, onAdd, onClose }: ImportPreviewProps) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { features, skipped, skippedCount } = site;
  const layout = useMemo(() => ({ centerLat: 0, centerLng: 0, features }), [features]);
  const limit = exceededBattlefieldLimit([...drawn, ...features]);

  function add() {
    onClose();
    onAdd(features);
  }

  const summary =
    features.length === 0 ? (
      <Banner tone="warning" message={t("battlefields.import.nothing")} />
    ) : (
      <>
        <BattlefieldPreview battlefield={layout} />
        {limit ? (
          <Banner tone="danger" message={errorText({ reason: limit })} />
        ) : (
          <Button label={t("battlefields.import.add", { count: features.length })} onPress={add} />
        )}
      </>
    );
  return (
    <ListSheet
      title={t("battlefields.import.title")}
      onClose={onClose}
      header={
        <>
          <View style={styles.summary}>{summary}</View>
          {skippedCount > 0 && (
            <SectionHeader title={t("battlefields.import.skipped", { count: skippedCount })} />
          )}
        </>
      }
      items={skipped.map((each, index) => ({ ...each, id: String(index) }))}
      renderRow={({ name, reason }) => (
        <ListRow title={name} subtitle={t(`battlefields.import.reasons.${reason}`)} />
      )}
    />
  );
}

const styles = StyleSheet.create({ summary: { gap: space.md, paddingHorizontal: space.lg } });
