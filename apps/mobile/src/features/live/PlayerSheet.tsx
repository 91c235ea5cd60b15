import { MINUTE, type UserId } from "@rtgo/shared";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import MessageSquare from "lucide-react-native/icons/message-square";
import { useTranslation } from "react-i18next";
import { Avatar, Button, ButtonRow, Chip, ChipRow, Sheet, Text } from "../../ui";
import { CoordinatesButton } from "../places";
import { PlayerFacts } from "./PlayerFacts";
import { type LiveSheetBase, PointCompassButton } from "./sheet-parts";
import { TeammateChips } from "./PresenceChips";
import { isPlaced, type Teammate } from "./team";

interface PlayerSheetProps extends LiveSheetBase {
  teammate: Teammate;
  organizerId: UserId;
  now: number;
  onPointCompass(): void;
  onFollow(): void;
  onMessage(): void;
}

export function PlayerSheet({ teammate, organizerId, now, from, ...on }: PlayerSheetProps) {
  const { t } = useTranslation();
  const { player, position, isMe } = teammate;
  const hasNoGps =
    isPlaced(teammate) && teammate.presence === "stale" && now - teammate.position.heardAt < MINUTE;
  return (
    <Sheet open title={player.displayName} onClose={on.onClose}>
      <ChipRow>
        <Avatar person={player} size={28} />
        <TeammateChips teammate={teammate} />
        {player.id === organizerId && <Chip label={t("live.player.organizer")} tone="accent" />}
      </ChipRow>
      {hasNoGps && <Text color="secondaryText">{t("live.player.noGps")}</Text>}
      {position ? (
        <PlayerFacts position={position} from={from} now={now} />
      ) : (
        <Text color="secondaryText">{t("live.player.absentMessage")}</Text>
      )}
      {position && <CoordinatesButton at={position} />}
      {position && !isMe && <PointCompassButton onPress={on.onPointCompass} />}
      <ButtonRow>
        {position && (
          <Button
            label={t("live.player.follow")}
            icon={LocateFixed}
            variant="secondary"
            onPress={on.onFollow}
          />
        )}
        {!isMe && (
          <Button
            label={t("live.player.message")}
            icon={MessageSquare}
            variant="secondary"
            onPress={on.onMessage}
          />
        )}
      </ButtonRow>
    </Sheet>
  );
}
