import { LOCAL_CODE } from "@rtgo/shared";
import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { useState } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormField, IconButton, type FormFieldProps } from "../../ui";
import { useServerInfo } from "./use-server-info";

type Props<Values extends FieldValues> = Omit<FormFieldProps<Values>, "label" | "rule"> & {
  label?: string;
};

export function EmailField<Values extends FieldValues>(props: Props<Values>) {
  const { t } = useTranslation();
  return (
    <FormField
      label={t("auth.email")}
      rule={t("auth.emailInvalid")}
      inputMode="email"
      autoComplete="email"
      // Pairs the address with the password in the phone's password manager.
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues>({
  isNew,
  ...props
}: Props<Values> & { isNew: boolean }) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  return (
    <FormField
      label={t("auth.password")}
      hint={isNew ? t("auth.passwordHint") : undefined}
      rule={t(isNew ? "auth.passwordInvalid" : "auth.passwordMissing")}
      secureTextEntry={!shown}
      autoComplete={isNew ? "new-password" : "current-password"}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      trailing={
        <IconButton
          icon={shown ? EyeOff : Eye}
          label={t(shown ? "auth.hidePassword" : "auth.showPassword")}
          color="mutedText"
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}

export function CodeField<Values extends FieldValues>(props: Props<Values>) {
  const { t } = useTranslation();
  const isLocal = useServerInfo().data?.mode === "local";
  return (
    <FormField
      label={t("auth.code.label")}
      hint={isLocal ? t("auth.code.local", { code: LOCAL_CODE }) : undefined}
      rule={t("auth.code.invalid")}
      inputMode="numeric"
      autoComplete="one-time-code"
      autoFocus
      {...props}
    />
  );
}
