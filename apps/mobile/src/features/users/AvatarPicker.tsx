import { isRefusal } from "@rtgo/client";
import { mediaUrlOf } from "@rtgo/shared";
import { useMutation } from "@tanstack/react-query";
import Camera from "lucide-react-native/icons/camera";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAccount, useMe } from "../../client-context";
import { pickPhoto, toFormPart } from "../../native";
import { space } from "../../theme";
import { Avatar, Banner, Button, useErrorText } from "../../ui";

export const AVATAR_UPLOAD = ["avatarUpload"];

interface AvatarPickerProps {
  name: string;
  avatarUrl: string | null;
  onChange(avatarUrl: string | null): void;
}

/** Uploads the photo at once, so the preview is what others will see after Save. */
export function AvatarPicker({ name, avatarUrl, onChange }: AvatarPickerProps) {
  const { t } = useTranslation();
  const { api } = useAccount();
  const { username } = useMe();
  const errorText = useErrorText();
  const upload = useMutation({
    mutationKey: AVATAR_UPLOAD,
    async mutationFn() {
      const photo = await pickPhoto();
      if (!photo) return;
      const { key } = await api.uploadMedia({ file: await toFormPart(photo) });
      onChange(mediaUrlOf(key));
    },
  });

  function explain(error: Error) {
    if (isRefusal(error, "too_large")) return t("users.profile.photoTooLarge");
    return isRefusal(error, "invalid_input")
      ? t("users.profile.photoUnreadable")
      : errorText(error);
  }

  return (
    <>
      <View style={styles.row}>
        <Avatar size={88} person={{ username, displayName: name, avatarUrl }} />
        <View style={styles.buttons}>
          <Button
            variant="secondary"
            size="small"
            icon={Camera}
            label={t(avatarUrl ? "users.profile.changePhoto" : "users.profile.addPhoto")}
            busy={upload.isPending}
            onPress={() => upload.mutate()}
          />
          {avatarUrl && (
            <Button
              variant="plain"
              size="small"
              label={t("users.profile.removePhoto")}
              onPress={() => onChange(null)}
            />
          )}
        </View>
      </View>
      {upload.error && <Banner tone="danger" message={explain(upload.error)} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.lg },
  buttons: { flexShrink: 1 },
});
