import { useNavigation } from "@react-navigation/native";
import {
  type Battlefield,
  type BattlefieldFeature,
  battlefieldNameSchema,
  boundsCenter,
  boundsOf,
  type LatLng,
} from "@rtgo/shared";
import Trash from "lucide-react-native/icons/trash";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useHeader } from "../../navigation";
import { space } from "../../theme";
import {
  Banner,
  Button,
  Field,
  IconButton,
  Screen,
  useErrorText,
  useToast,
  useUnsavedGuard,
} from "../../ui";
import { featurePoints } from "./battlefield-scene";
import { DrawingBoard } from "./DrawingBoard";
import { useBattlefieldWrites } from "./use-battlefield-writes";
import { useDrawing } from "./use-drawing";

const NO_FEATURES: BattlefieldFeature[] = [];

export function BattlefieldEditor({ saved }: { saved?: Battlefield }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const errorText = useErrorText();
  const toast = useToast();
  // Until something is changed here, the editor follows the saved copy as it is refreshed.
  const [typedName, setName] = useState<string>();
  const [drawnFeatures, setFeatures] = useState<BattlefieldFeature[]>();
  const name = typedName ?? saved?.name ?? "";
  const features = drawnFeatures ?? saved?.features ?? NO_FEATURES;
  const drawing = useDrawing(features);
  const lookingAt = useRef<LatLng>({ lat: saved?.centerLat ?? 0, lng: saved?.centerLng ?? 0 });
  const [triedToSave, setTriedToSave] = useState(false);

  const midDrawing = Boolean(drawing.draft?.coords.length);
  const allowLeaving = useUnsavedGuard(
    name !== (saved?.name ?? "") || Boolean(drawnFeatures) || midDrawing,
  );
  const writes = useBattlefieldWrites(saved, () => {
    allowLeaving();
    navigation.goBack();
  });
  const parsedName = battlefieldNameSchema.safeParse(name);

  function save() {
    if (midDrawing) return toast({ message: t("battlefields.finishFirst") });
    setTriedToSave(true);
    if (!parsedName.success) return;
    const bounds = boundsOf(featurePoints(features));
    const center = bounds ? boundsCenter(bounds) : lookingAt.current;
    writes.save({ name: parsedName.data, centerLat: center.lat, centerLng: center.lng, features });
  }

  useHeader(
    t(saved ? "battlefields.editTitle" : "battlefields.newTitle"),
    <>
      {saved && (
        <IconButton
          icon={Trash}
          label={t("battlefields.deletion.action")}
          color="errorText"
          onPress={() => writes.askToDelete(saved)}
        />
      )}
      <Button
        label={t("common.save")}
        size="small"
        busy={writes.busy}
        onPress={save}
        style={styles.save}
      />
    </>,
  );

  return (
    <Screen scroll={false}>
      <View style={styles.form}>
        <Field
          label={t("battlefields.name")}
          value={name}
          onChangeText={setName}
          returnKeyType="done"
          error={triedToSave && !parsedName.success ? t("battlefields.nameError") : undefined}
        />
        {writes.error && <Banner tone="danger" message={errorText(writes.error)} />}
      </View>
      <DrawingBoard
        saved={saved}
        features={features}
        drawing={drawing}
        onChange={(change) => setFeatures((current) => change(current ?? features))}
        onLookAt={(center) => (lookingAt.current = center)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.sm },
  save: { marginRight: space.sm },
});
