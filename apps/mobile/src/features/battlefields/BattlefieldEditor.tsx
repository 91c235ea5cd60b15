import { useNavigation } from "@react-navigation/native";
import type { BattlefieldDraft } from "@rtgo/client";
import {
  type Battlefield,
  type BattlefieldFeature,
  battlefieldNameSchema,
  boundsCenter,
  boundsOf,
  type LatLng,
  placeNameSchema,
} from "@rtgo/shared";
import Trash from "lucide-react-native/icons/trash";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAccount, useOffline } from "../../client-context";
import { useHeader } from "../../navigation";
import { space } from "../../theme";
import { Banner, Button, Field, IconButton, Screen, useErrorText, useToast } from "../../ui";
import { featurePoints } from "./battlefield-scene";
import { DraftBanner } from "./DraftBanner";
import { DrawingBoard } from "./DrawingBoard";
import { useDeletion } from "./use-deletion";
import { useDrawing } from "./use-drawing";

const NO_FEATURES: BattlefieldFeature[] = [];

interface BattlefieldEditorProps {
  draftKey: string;
  /** Until something is changed there is none, and the editor follows `saved` as it is refreshed. */
  draft?: BattlefieldDraft;
  saved?: Battlefield;
}

export function BattlefieldEditor({ draftKey, draft, saved }: BattlefieldEditorProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { battlefields } = useAccount();
  const errorText = useErrorText();
  const toast = useToast();
  const offline = useOffline();
  const shown = draft ?? saved;
  const stored = draft ? draft.base : saved;
  const { name = "", features = NO_FEATURES } = shown ?? {};
  const edit = (change: (current: BattlefieldDraft) => Partial<BattlefieldDraft>) =>
    battlefields.edit(draftKey, saved, change);

  const drawing = useDrawing(features, draft?.unfinished ?? null, (unfinished) =>
    edit(() => ({ unfinished })),
  );
  const lookingAt = useRef<LatLng>({ lat: shown?.centerLat ?? 0, lng: shown?.centerLng ?? 0 });
  const [triedToSave, setTriedToSave] = useState(false);
  const [wasReopened] = useState(draft !== undefined);
  const deletion = useDeletion(draftKey, () => navigation.goBack());
  const parsedName = battlefieldNameSchema.safeParse(name);

  /** A stored name may be all invisible characters, which the server no longer takes. */
  const named = (feature: BattlefieldFeature) =>
    placeNameSchema.safeParse(feature.name).success
      ? feature
      : { ...feature, name: t(`battlefields.feature.unnamed.${feature.kind}`) };

  function save() {
    if (draft?.unfinished) return toast({ message: t("battlefields.finishFirst") });
    setTriedToSave(true);
    if (!parsedName.success) return;
    if (draft) edit((current) => ({ features: current.features.map(named) }));
    const bounds = boundsOf(featurePoints(features));
    const { lat, lng } = bounds ? boundsCenter(bounds) : lookingAt.current;
    void battlefields.save(draftKey, { name: parsedName.data, centerLat: lat, centerLng: lng });
    if (draft && offline) toast({ message: t("battlefields.savedOnPhone") });
    navigation.goBack();
  }

  useHeader(
    t(stored ? "battlefields.editTitle" : "battlefields.newTitle"),
    <>
      {(stored || wasReopened) && (
        <IconButton
          icon={Trash}
          label={t("battlefields.deletion.action")}
          color="errorText"
          onPress={() => deletion.ask(name || t("battlefields.unnamed"), stored?.id)}
        />
      )}
      <Button
        label={t("common.save")}
        size="small"
        busy={deletion.busy}
        onPress={save}
        style={styles.save}
      />
    </>,
  );

  const drawn = draft?.unfinished ? [...features, draft.unfinished] : features;
  return (
    <Screen scroll={false}>
      <View style={styles.form}>
        <Field
          label={t("battlefields.name")}
          value={name}
          onChangeText={(typed) => edit(() => ({ name: typed }))}
          returnKeyType="done"
          error={triedToSave && !parsedName.success ? t("battlefields.nameError") : undefined}
        />
        {deletion.error && <Banner tone="danger" message={errorText(deletion.error)} />}
        {draft && wasReopened && !drawing.draft && <DraftBanner draft={draft} onSave={save} />}
      </View>
      <DrawingBoard
        opensOn={shown && (stored || drawn.length > 0) ? { ...shown, features: drawn } : undefined}
        features={features}
        drawing={drawing}
        onChange={(change) => edit((current) => ({ features: change(current.features) }))}
        onLookAt={(center) => (lookingAt.current = center)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.sm },
  save: { marginRight: space.sm },
});
