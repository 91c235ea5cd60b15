import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useAccount, useMe } from "../../client-context";
import { SectionHeader, SwitchRow, useErrorText, useToast } from "../../ui";
import { LocalMailboxRow } from "../demo";

export function MailSection() {
  const { t } = useTranslation();
  const { api, user } = useAccount();
  const me = useMe();
  const toast = useToast();
  const errorText = useErrorText();
  const save = useMutation({
    mutationFn: (wantsMail: boolean) => api.updateMe({ body: { wantsMail } }),
    onSuccess: (saved) => user.setState(saved),
    onError: (error) => toast({ message: errorText(error) }),
  });
  const hasAddress = me.authSubject.startsWith("email:");
  return (
    <>
      <SectionHeader title={t("users.mail.title")} />
      <SwitchRow
        title={t("users.mail.switch")}
        subtitle={t(hasAddress ? "users.mail.hint" : "users.mail.noAddress")}
        disabled={!hasAddress}
        value={hasAddress && (save.isPending ? save.variables : me.wantsMail)}
        onChange={(on) => save.isPending || save.mutate(on)}
      />
      <LocalMailboxRow />
    </>
  );
}
