import { type Game, isOpen, isPastDeadline, phaseOf } from "@rtgo/shared";
import AlarmClock from "lucide-react-native/icons/alarm-clock";
import Ticket from "lucide-react-native/icons/ticket";
import { useTranslation } from "react-i18next";
import { formatDayTime } from "../../../format";
import { Fact } from "../Fact";

/** How many places are left, and until when to answer. */
export function PlacesFacts({ game, now }: { game: Game; now: number }) {
  const { t } = useTranslation();
  const { places, placesLeft, waitlistLength, answerBy } = game;
  if (!isOpen(phaseOf(game, now))) return null;
  const deadline = isPastDeadline(game, now) ? "deadlinePassed" : "answerBy";
  return (
    <>
      {places !== null && (
        <Fact
          icon={Ticket}
          text={
            placesLeft
              ? t("invitations.places.left", { count: places, left: placesLeft })
              : t("invitations.places.full", { count: places })
          }
          more={[waitlistLength > 0 && t("invitations.places.waiting", { count: waitlistLength })]}
        />
      )}
      {answerBy && (
        <Fact
          icon={AlarmClock}
          text={t(`invitations.places.${deadline}`, { when: formatDayTime(answerBy) })}
        />
      )}
    </>
  );
}
