import { confirmsUsername, REPORT_KEPT_DAYS } from "@rtgo/shared";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAccount, useClient, useMe } from "../../client-context";
import { useHeader } from "../../navigation";
import { Banner, Button, Field, Screen, Text, useErrorText } from "../../ui";

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const client = useClient();
  const { api } = useAccount();
  const username = useMe().username ?? "";
  const errorText = useErrorText();
  const [typed, setTyped] = useState("");
  useHeader(t("users.deletion.title"));

  const deletion = useMutation({
    async mutationFn() {
      await api.deleteMe({ body: { username: typed } });
      await client.signOut({ accountDeleted: true });
    },
  });

  return (
    <Screen
      padded
      footer={
        <Button
          variant="danger"
          label={t("users.deletion.confirm")}
          disabled={!confirmsUsername(typed, username)}
          busy={deletion.isPending}
          onPress={() => deletion.mutate()}
        />
      }
    >
      <Text>{t("users.deletion.what")}</Text>
      <Text>{t("users.deletion.reports", { days: REPORT_KEPT_DAYS })}</Text>
      <Banner tone="warning" message={t("users.deletion.subscription")} />
      <Field
        label={t("users.deletion.label", { username })}
        autoCapitalize="none"
        autoCorrect={false}
        value={typed}
        onChangeText={setTyped}
      />
      {deletion.error && <Banner tone="danger" message={errorText(deletion.error)} />}
    </Screen>
  );
}
