import { useNavigation } from "@react-navigation/native";
import { isOpen, type LinkRequest } from "@rtgo/shared";
import { useMutation } from "@tanstack/react-query";
import Hourglass from "lucide-react-native/icons/hourglass";
import { useTranslation } from "react-i18next";
import { useAccount } from "../../../client-context";
import { Banner, Button, Screen, useConfirm, useErrorText, useToast } from "../../../ui";
import { Preview } from "./Preview";

/** Game detail for someone who has asked by the link, and waits for the organizer. */
export function RequestPage({ request: { invitation, preview } }: { request: LinkRequest }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { api, device, queries } = useAccount();
  const confirm = useConfirm();
  const toast = useToast();
  const errorText = useErrorText();
  const { state } = preview;
  const name = preview.organizerName ?? "";

  const withdrawal = useMutation({
    mutationFn: () =>
      api.answerInvitation({
        params: { id: invitation.id },
        body: { answer: "declined", version: invitation.version, clientId: device.newId() },
      }),
    onSuccess() {
      toast({ message: t("links.request.withdrawn") });
      navigation.goBack();
    },
    onSettled: () => void queries.invalidateTopic("games"),
  });

  async function withdraw() {
    const confirmed = await confirm({
      title: t("links.request.question"),
      message: t("links.request.again"),
      confirmLabel: t("invitations.withdrawRequest"),
      cancelLabel: t("links.request.keep"),
      destructive: true,
    });
    if (confirmed) withdrawal.mutate();
  }

  const footer = isOpen(state) && (
    <>
      {withdrawal.error && <Banner tone="danger" message={errorText(withdrawal.error)} />}
      <Button
        label={t("invitations.withdrawRequest")}
        variant="secondary"
        busy={withdrawal.isPending}
        onPress={withdraw}
      />
    </>
  );

  return (
    <Screen padded footer={footer}>
      {isOpen(state) ? (
        <Banner
          icon={Hourglass}
          title={t("links.request.title", { name })}
          message={t("links.request.message")}
        />
      ) : (
        <Banner tone="neutral" message={t(`links.request.${state}`)} />
      )}
      <Preview game={preview} byline={name && t("games.organizedBy", { name })} />
    </Screen>
  );
}
