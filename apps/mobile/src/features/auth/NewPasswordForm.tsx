import { zodResolver } from "@hookform/resolvers/zod";
import { authEndpoints, readableEmail } from "@rtgo/shared";
import { useMutation } from "@tanstack/react-query";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useClient } from "../../client-context";
import { Button, Screen, Text } from "../../ui";
import { CodeField, PasswordField } from "./fields";
import { ResendButton } from "./ResendButton";
import { SignInFailure } from "./SignInFailure";

export function NewPasswordForm({
  email,
  onChangeAddress,
}: {
  email: string;
  onChangeAddress(): void;
}) {
  const { t } = useTranslation();
  const client = useClient();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(authEndpoints.resetPassword.body),
    defaultValues: { email, code: "", password: "" },
  });
  const reset = useMutation({
    mutationFn: async (body: { email: string; code: string; password: string }) =>
      client.signIn(await client.api.resetPassword({ body })),
  });
  const submit = handleSubmit((body) => reset.mutate(body));

  return (
    <Screen
      padded
      footer={
        <Button label={t("auth.reset.save")} busy={reset.isPending} onPress={() => submit()} />
      }
    >
      <Text>{t("auth.code.sent", { email: readableEmail(email) })}</Text>
      <CodeField control={control} name="code" />
      <PasswordField
        control={control}
        name="password"
        label={t("auth.newPassword")}
        hint={`${t("auth.passwordHint")} ${t("auth.reset.signsOut")}`}
        isNew
        busy={reset.isPending}
        onSubmitEditing={() => submit()}
      />
      <SignInFailure error={reset.error} />
      <ResendButton send={() => client.api.requestPasswordReset({ body: { email } })} />
      <Button variant="plain" label={t("auth.reset.otherAddress")} onPress={onChangeAddress} />
    </Screen>
  );
}
