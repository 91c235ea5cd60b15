import { zodResolver } from "@hookform/resolvers/zod";
import { authEndpoints } from "@rtgo/shared";
import { useMutation } from "@tanstack/react-query";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useClient } from "../../client-context";
import { useHeader, type ScreenProps } from "../../navigation";
import { Button, Screen, Text } from "../../ui";
import { CodeField } from "./fields";
import { ResendButton } from "./ResendButton";
import { signInWithCode } from "./sign-in-with-code";
import { SignInFailure } from "./SignInFailure";

const formSchema = authEndpoints.confirm.body.pick({ code: true });

export function CodeScreen({ route: { params: signUp } }: ScreenProps<"Code">) {
  const { t } = useTranslation();
  const client = useClient();
  useHeader(t("auth.code.title"));

  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { code: "" },
  });
  const confirm = useMutation({
    mutationFn: (code: string) =>
      signInWithCode(client, client.api.confirm({ body: { ...signUp, code } }), signUp),
  });
  const submit = handleSubmit(({ code }) => confirm.mutate(code));

  return (
    <Screen
      padded
      footer={
        <Button label={t("auth.code.confirm")} busy={confirm.isPending} onPress={() => submit()} />
      }
    >
      <Text>{t("auth.code.sent", { email: signUp.email })}</Text>
      <CodeField
        control={control}
        name="code"
        busy={confirm.isPending}
        onSubmitEditing={() => submit()}
      />
      <SignInFailure error={confirm.error} />
      <ResendButton send={() => client.api.register({ body: signUp })} />
    </Screen>
  );
}
