import { arrivalOf, destinationOf, expectedEnd, formatCoordinates, type Game } from "@rtgo/shared";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useAccount } from "../../../client-context";
import { formatDayTime } from "../../../format";
import {
  addToCalendar,
  type CalendarEntry,
  canCancelCalendarEntry,
  removeFromCalendar,
} from "../../../native";
import { Button, useErrorText, useToast } from "../../../ui";

/** Adds a game to the calendar, or takes a cancelled one out of it. */
export function CalendarButton({ game }: { game: Game }) {
  const { t } = useTranslation();
  const { api } = useAccount();
  const toast = useToast();
  const errorText = useErrorText();
  const isCancelled = game.state === "cancelled";

  function toEntry(): CalendarEntry {
    const place = destinationOf(game);
    const start = game.meetAt && t("games.calendar.start", { when: formatDayTime(game.startAt) });
    return {
      title: game.title,
      startDate: new Date(arrivalOf(game)),
      endDate: new Date(expectedEnd(game)),
      location: place ? `${place.label} (${formatCoordinates(place)})` : "",
      notes: [start, game.notes].filter(Boolean).join("\n"),
      async fetchFile() {
        const { bytes } = await api.getGameCalendar({ params: { id: game.id } });
        return new TextDecoder().decode(bytes);
      },
    };
  }

  const send = useMutation({
    async mutationFn() {
      if (isCancelled) await removeFromCalendar(toEntry());
      else if (!(await addToCalendar(toEntry()))) toast({ message: t("games.calendar.noAccess") });
    },
    onError: (error) => toast({ message: errorText(error) }),
  });
  const removal = canCancelCalendarEntry ? "remove" : "openToRemove";
  return (
    <Button
      label={t(isCancelled ? `games.calendar.${removal}` : "invitations.addToCalendar")}
      variant="secondary"
      size="small"
      busy={send.isPending}
      onPress={() => send.mutate()}
    />
  );
}
