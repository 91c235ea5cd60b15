import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { Button, useToast } from "../../ui";
import { SignInFailure } from "./SignInFailure";

export function ResendButton({ send }: { send(): Promise<void> }) {
  const { t } = useTranslation();
  const toast = useToast();
  const resend = useMutation({
    mutationFn: send,
    onSuccess: () => toast({ message: t("auth.code.resent") }),
  });
  return (
    <>
      <SignInFailure error={resend.error} />
      <Button
        variant="plain"
        label={t("auth.code.resend")}
        busy={resend.isPending}
        onPress={() => resend.mutate()}
      />
    </>
  );
}
