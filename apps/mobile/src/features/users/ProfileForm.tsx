import { isRefusal } from "@rtgo/client";
import { useIsMutating } from "@tanstack/react-query";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Banner, Button, FormField, Screen, useErrorText } from "../../ui";
import { AVATAR_UPLOAD, AvatarPicker } from "./AvatarPicker";
import { HomeAreaFields } from "./HomeAreaFields";
import type { ProfileFormState } from "./use-profile-form";

export function ProfileForm({ form, save, onSaved }: ProfileFormState & { onSaved?(): void }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { control, setValue, setFocus, handleSubmit } = form;
  const [username, displayName, avatarUrl] = useWatch({
    control,
    name: ["username", "displayName", "avatarUrl"],
  });
  const isUploading = useIsMutating({ mutationKey: AVATAR_UPLOAD }) > 0;
  const isTaken = isRefusal(save.error, "username_taken");
  const submit = handleSubmit((values) =>
    save.mutate(values, {
      onSuccess: onSaved,
      onError: (error) => isRefusal(error, "username_taken") && setFocus("username"),
    }),
  );

  return (
    <Screen
      padded
      footer={
        <>
          {save.error && !isTaken && <Banner tone="danger" message={errorText(save.error)} />}
          <Button
            label={t("common.save")}
            busy={save.isPending}
            disabled={isUploading}
            onPress={() => submit()}
          />
        </>
      }
    >
      <AvatarPicker
        name={displayName || username}
        avatarUrl={avatarUrl}
        onChange={(url) => setValue("avatarUrl", url, { shouldDirty: true })}
      />
      <FormField
        control={control}
        name="username"
        autoFocus={!form.formState.defaultValues?.username}
        label={t("users.profile.username")}
        hint={t("users.profile.usernameHint")}
        rule={t("users.profile.usernameInvalid")}
        error={isTaken ? errorText(save.error) : undefined}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onChangeText={() => isTaken && save.reset()}
        onSubmitEditing={() => setFocus("displayName")}
      />
      <FormField
        control={control}
        name="displayName"
        label={t("users.profile.displayName")}
        hint={t("users.profile.displayNameHint")}
        rule={t("users.profile.displayNameInvalid")}
        autoComplete="name"
        autoCapitalize="words"
      />
      <HomeAreaFields control={control} />
    </Screen>
  );
}
