import LogOut from "lucide-react-native/icons/log-out";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useClient } from "../../client-context";
import { useHeader, type ScreenProps } from "../../navigation";
import { IconButton, useToast, useUnsavedGuard } from "../../ui";
import { ProfileForm } from "./ProfileForm";
import { useProfileForm } from "./use-profile-form";

/** Saving gives the account a username, and that by itself leads on to Home. */
export function ProfileSetupScreen() {
  const { t } = useTranslation();
  const client = useClient();
  const wayOut = useMemo(
    () => <IconButton icon={LogOut} label={t("users.signOut")} onPress={() => client.signOut()} />,
    [client, t],
  );
  useHeader(t("users.profile.setupTitle"), wayOut);
  return <ProfileForm {...useProfileForm()} />;
}

export function ProfileEditScreen({ navigation }: ScreenProps<"ProfileEdit">) {
  const { t } = useTranslation();
  const toast = useToast();
  useHeader(t("users.profile.editTitle"));
  const { form, save } = useProfileForm();
  const markSaved = useUnsavedGuard(form.formState.isDirty);

  function leave() {
    markSaved();
    toast({ message: t("users.profile.saved") });
    navigation.goBack();
  }
  return <ProfileForm form={form} save={save} onSaved={leave} />;
}
