import { memo } from "react";
import { useTranslation } from "react-i18next";
import { formatSpeed } from "../../format";
import { Avatar, ChipRow, ListRow, ListSheet } from "../../ui";
import { SimulatedWalkRow } from "../demo";
import { playerName } from "./player-pin";
import { awayText, joinFacts, type LiveSheetBase } from "./sheet-parts";
import { TeammateChips } from "./PresenceChips";
import { isPlaced, type Teammate } from "./team";

interface TeamSheetProps extends LiveSheetBase {
  team: Teammate[];
  onPick(teammate: Teammate): void;
}

export function TeamSheet({ team, from, onClose, onPick }: TeamSheetProps) {
  const { t } = useTranslation();
  return (
    <ListSheet
      title={t("live.team", { count: team.length })}
      onClose={onClose}
      header={<SimulatedWalkRow />}
      items={team}
      renderRow={(teammate) => (
        <TeamRow
          teammate={teammate}
          away={teammate.isMe ? undefined : awayText(from, teammate.position, t)}
          onPick={onPick}
        />
      )}
    />
  );
}

type TeamRowProps = Pick<TeamSheetProps, "onPick"> & {
  teammate: Teammate;
  away: string | undefined;
};

const TeamRow = memo(function TeamRow({ teammate, away, onPick }: TeamRowProps) {
  const { t } = useTranslation();
  const { speedMps = null, batteryPct = null } = teammate.position ?? {};
  const { moving, lowBattery } = isPlaced(teammate)
    ? teammate
    : { moving: false, lowBattery: false };
  return (
    <ListRow
      leading={<Avatar person={teammate.player} />}
      title={playerName(teammate, t)}
      subtitle={joinFacts(
        away,
        moving && speedMps !== null && formatSpeed(speedMps),
        !lowBattery &&
          batteryPct !== null &&
          t("live.player.batteryLevel", { percent: batteryPct }),
      )}
      bold
      chevron
      onPress={() => onPick(teammate)}
    >
      <ChipRow>
        <TeammateChips teammate={teammate} />
      </ChipRow>
    </ListRow>
  );
});
