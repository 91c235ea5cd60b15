import { DECLINE_REASON_LENGTH } from "@rtgo/shared";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Sheet, SheetField } from "../../../ui";

export function ReasonButton({ onSend }: { onSend(reason: string): unknown }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const [reason, setReason] = useState("");

  function send() {
    setOpen(false);
    onSend(reason);
  }

  return (
    <>
      <Button
        label={t("invitations.reason.add")}
        variant="secondary"
        size="small"
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} onClose={() => setOpen(false)} title={t("invitations.reason.title")}>
        <SheetField
          label={t("invitations.reason.label")}
          hint={t("invitations.reason.hint")}
          maxLength={DECLINE_REASON_LENGTH}
          returnKeyType="send"
          value={reason}
          onChangeText={setReason}
          onSubmitEditing={send}
        />
        <Button label={t("invitations.reason.send")} disabled={!reason.trim()} onPress={send} />
      </Sheet>
    </>
  );
}
