import Search from "lucide-react-native/icons/search";
import { useTranslation } from "react-i18next";
import { PinSymbolView } from "../../map";
import { Avatar, ListRow, ListSheet } from "../../ui";
import type { Place } from "./places";
import { playerPinId } from "./player-pin";
import { awayText, joinFacts, type LiveSheetBase } from "./sheet-parts";
import { isPlaced, type Teammate } from "./team";

interface TargetSheetProps extends LiveSheetBase {
  team: Teammate[];
  places: Place[];
  onPick(pinId: string): void;
  onEnterCoordinates(): void;
}

/** Everything that the compass can point at, on screen or not. */
export function TargetSheet(props: TargetSheetProps) {
  const { team, places, from, onClose, onPick, onEnterCoordinates } = props;
  const { t } = useTranslation();
  const title = t("live.chooseTarget");
  const targets = [
    ...places.map((place) => ({ id: place.pin.id, place })),
    ...team
      .filter((each) => isPlaced(each) && !each.isMe)
      .map((teammate) => ({ id: playerPinId(teammate), teammate })),
  ];

  const placeRow = ({ pin, name, category }: Place) => ({
    leading: <PinSymbolView symbol={pin.symbol} color={pin.color} />,
    title: name,
    subtitle: joinFacts(t(`map.categories.${category}`), awayText(from, pin.at, t)),
  });
  const playerRow = ({ player, position }: Teammate) => ({
    leading: <Avatar person={player} size={28} />,
    title: player.displayName,
    subtitle: awayText(from, position, t),
  });
  return (
    <ListSheet
      title={title}
      onClose={onClose}
      header={
        <ListRow
          icon={Search}
          title={t("live.enterCoordinates")}
          subtitle={targets.length === 0 ? t("live.noTargets") : undefined}
          onPress={onEnterCoordinates}
        />
      }
      items={targets}
      renderRow={(target) => (
        <ListRow
          {...("place" in target ? placeRow(target.place) : playerRow(target.teammate))}
          onPress={() => onPick(target.id)}
        />
      )}
    />
  );
}
