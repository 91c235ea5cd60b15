import type { Game } from "@rtgo/shared";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useAccount } from "../../../client-context";
import { shareTextFile } from "../../../native";
import { Button, useErrorText, useToast } from "../../../ui";

export function CalendarButton({ game }: { game: Game }) {
  const { t } = useTranslation();
  const { api } = useAccount();
  const toast = useToast();
  const errorText = useErrorText();
  const add = useMutation({
    async mutationFn() {
      const { bytes } = await api.getGameCalendar({ params: { id: game.id } });
      const text = new TextDecoder().decode(bytes);
      await shareTextFile({ name: `${game.title}.ics`, type: "text/calendar", text });
    },
    onError: (error) => toast({ message: errorText(error) }),
  });
  return (
    <Button
      label={t("invitations.addToCalendar")}
      variant="secondary"
      size="small"
      busy={add.isPending}
      onPress={() => add.mutate()}
    />
  );
}
