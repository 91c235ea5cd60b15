import { zodResolver } from "@hookform/resolvers/zod";
import { authEndpoints, readableEmail } from "@rtgo/shared";
import { useMutation } from "@tanstack/react-query";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useClient } from "../../client-context";
import { useHeader, type ScreenProps } from "../../navigation";
import { Button, Screen, Text } from "../../ui";
import { confirmSignUp } from "./confirm-sign-up";
import { CodeField } from "./fields";
import { ResendButton } from "./ResendButton";
import { SignInFailure } from "./SignInFailure";
import { useAwaitedCode } from "./use-awaited-code";

const formSchema = authEndpoints.confirm.body.pick({ code: true });

export function CodeScreen({ navigation, route }: ScreenProps<"Code">) {
  const { email, password } = route.params;
  const { t } = useTranslation();
  const client = useClient();
  useHeader(t("auth.code.title"));
  useAwaitedCode("signUp", email);

  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { code: "" },
  });
  const confirm = useMutation({
    mutationFn: (code: string) => confirmSignUp(client, { email, code, password }),
  });
  const submit = handleSubmit(({ code }) => confirm.mutate(code));

  return (
    <Screen
      padded
      footer={
        <Button label={t("auth.code.confirm")} busy={confirm.isPending} onPress={() => submit()} />
      }
    >
      <Text>{t("auth.code.sent", { email: readableEmail(email) })}</Text>
      <CodeField
        control={control}
        name="code"
        busy={confirm.isPending}
        onSubmitEditing={() => submit()}
      />
      <SignInFailure error={confirm.error} />
      {password ? (
        <ResendButton send={() => client.api.register({ body: { email, password } })} />
      ) : (
        <Button
          variant="plain"
          label={t("auth.code.startOver")}
          onPress={() => navigation.popTo("Welcome")}
        />
      )}
    </Screen>
  );
}
