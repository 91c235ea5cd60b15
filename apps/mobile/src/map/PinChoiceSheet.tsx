import { useTranslation } from "react-i18next";
import { ListRow, ListSheet } from "../ui";
import { PinSymbolView } from "./PinSymbolView";
import type { MapPin } from "./scene";

interface PinChoiceSheetProps {
  pins: MapPin[];
  onPick(id: string): void;
  onClose(): void;
}

/** The pins that one tap has hit. */
export function PinChoiceSheet({ pins, onPick, onClose }: PinChoiceSheetProps) {
  const { t } = useTranslation();
  return (
    <ListSheet
      title={t("map.whichPin")}
      onClose={onClose}
      items={pins}
      renderRow={({ id, symbol, color, description }) => (
        <ListRow
          leading={<PinSymbolView symbol={symbol} color={color} />}
          title={description}
          chevron
          onPress={() => onPick(id)}
        />
      )}
    />
  );
}
