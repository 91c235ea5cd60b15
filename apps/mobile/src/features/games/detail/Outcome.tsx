import { useNavigation } from "@react-navigation/native";
import type { AgendaEntry } from "@rtgo/client";
import { isPlayer } from "@rtgo/shared";
import CalendarX from "lucide-react-native/icons/calendar-x";
import Flag from "lucide-react-native/icons/flag";
import { useTranslation } from "react-i18next";
import { formatDayTime } from "../../../format";
import { Banner } from "../../../ui";
import { useGate } from "../../entitlements";

interface OutcomeProps {
  entry: AgendaEntry;
  phase: "ended" | "cancelled" | "never_started";
}

/** What happened to a game that is over, and what is left to do with it. */
export function Outcome({ entry: { game, invitation }, phase }: OutcomeProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const gate = useGate();
  const gameId = game.id;
  const title = t(`games.outcome.${phase}.title`);

  if (phase === "ended") {
    const played = isPlayer(invitation);
    const readChat = {
      label: t("games.readChat"),
      onPress: () => gate({ to: "chat", gameId }, () => navigation.navigate("Chat", { gameId })),
    };
    const when = formatDayTime(game.liveEndedAt ?? game.startAt);
    return (
      <Banner
        tone="neutral"
        icon={Flag}
        title={title}
        message={t("games.outcome.ended.message", { when })}
        action={played ? readChat : undefined}
      />
    );
  }
  const mayReschedule = phase === "never_started" && !invitation;
  const reschedule = {
    label: t("games.outcome.newDate"),
    onPress: () => navigation.navigate("GameEditor", { gameId }),
  };
  return (
    <Banner
      action={mayReschedule ? reschedule : undefined}
      tone={phase === "cancelled" ? "danger" : "neutral"}
      icon={CalendarX}
      title={title}
      message={t(mayReschedule ? "games.outcome.reschedule" : `games.outcome.${phase}.message`)}
    />
  );
}
