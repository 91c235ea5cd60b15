import { COORDINATE_FORMATS, formatCoordinates } from "@rtgo/shared";
import MapPin from "lucide-react-native/icons/map-pin";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useAccount } from "../../client-context";
import { ChoiceRow, ListRow, Sheet } from "../../ui";

const EXAMPLE = { lat: 48.3921, lng: 2.6312 };

export function CoordinateFormatRow() {
  const { t } = useTranslation();
  const { coordinateFormat } = useAccount();
  const chosen = useStore(coordinateFormat);
  const [open, setOpen] = useState(false);
  const title = t("places.format");
  return (
    <>
      <ListRow
        chevron
        icon={MapPin}
        title={title}
        subtitle={t(`places.formats.${chosen}`)}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} title={title} onClose={() => setOpen(false)} flush>
        {COORDINATE_FORMATS.map((format) => (
          <ChoiceRow
            key={format}
            title={t(`places.formats.${format}`)}
            subtitle={formatCoordinates(EXAMPLE, format)}
            checked={format === chosen}
            onPress={() => {
              setOpen(false);
              coordinateFormat.setState(format, true);
            }}
          />
        ))}
      </Sheet>
    </>
  );
}
