import { zodResolver } from "@hookform/resolvers/zod";
import { authEndpoints } from "@rtgo/shared";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useClient } from "../../client-context";
import { useHeader, type ScreenProps } from "../../navigation";
import { Button, Screen, Text } from "../../ui";
import { EmailField } from "./fields";
import { NewPasswordForm } from "./NewPasswordForm";
import { SignInFailure } from "./SignInFailure";
import { useAwaitedCode } from "./use-awaited-code";

export function ResetPasswordScreen({ route }: ScreenProps<"ResetPassword">) {
  const { t } = useTranslation();
  const { api } = useClient();
  useHeader(t("auth.reset.title"));
  const [sentTo, setSentTo] = useState(route.params.step === "code" ? route.params.email : null);
  useAwaitedCode("reset", sentTo);

  const { control, handleSubmit } = useForm({
    resolver: zodResolver(authEndpoints.requestPasswordReset.body),
    defaultValues: { email: route.params.email },
  });
  const request = useMutation({
    mutationFn: (email: string) => api.requestPasswordReset({ body: { email } }),
    onSuccess: (_nothing, email) => setSentTo(email),
  });
  const submit = handleSubmit(({ email }) => request.mutate(email));

  if (sentTo) {
    return <NewPasswordForm email={sentTo} onChangeAddress={() => setSentTo(null)} />;
  }
  return (
    <Screen
      padded
      footer={
        <Button label={t("auth.reset.send")} busy={request.isPending} onPress={() => submit()} />
      }
    >
      <Text>{t("auth.reset.intro")}</Text>
      <EmailField
        control={control}
        name="email"
        busy={request.isPending}
        onSubmitEditing={() => submit()}
      />
      <SignInFailure error={request.error} />
    </Screen>
  );
}
