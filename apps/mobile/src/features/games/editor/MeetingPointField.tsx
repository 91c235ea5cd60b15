import type { BattlefieldId, Place } from "@rtgo/shared";
import { useQueries } from "@tanstack/react-query";
import MapIcon from "lucide-react-native/icons/map";
import MapPin from "lucide-react-native/icons/map-pin";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import Search from "lucide-react-native/icons/search";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAccount } from "../../../client-context";
import { toLatLng } from "../../../map";
import { FullScreenDialog, ListRow, ListSheet, PickerField, SectionHeader } from "../../../ui";
import { PlaceSheet, useCoordinatesText } from "../../places";
import { MeetingPointMap } from "./MeetingPointMap";

interface MeetingPointFieldProps {
  value: Place | null;
  battlefieldId: BattlefieldId | null;
  onChange(place: Place | null): void;
}

type Step = { name: "menu" | "search" } | { name: "map"; opensOn: Place | null };

/** A point on the map, a place found by name, or one of the battlefield's points. */
export function MeetingPointField({ value, battlefieldId, onChange }: MeetingPointFieldProps) {
  const { t } = useTranslation();
  const { queries } = useAccount();
  const coordinatesText = useCoordinatesText();
  const [step, setStep] = useState<Step>();
  const [fetched] = useQueries({
    queries: (battlefieldId ? [battlefieldId] : []).map((id) =>
      queries.one("getBattlefield", { params: { id } }),
    ),
  });
  const battlefield = fetched?.data;
  const points = (battlefield?.features ?? []).flatMap(({ id, kind, name, coords: [at] }) =>
    kind === "point" && at ? { id, place: { label: name, ...toLatLng(at) } } : [],
  );

  const close = () => setStep(undefined);
  function choose(place: Place | null) {
    close();
    onChange(place);
  }

  const ways = (
    <>
      <ListRow
        icon={MapIcon}
        title={t("games.meeting.onMap")}
        onPress={() => setStep({ name: "map", opensOn: value })}
      />
      <ListRow
        icon={Search}
        title={t("games.meeting.search")}
        onPress={() => setStep({ name: "search" })}
      />
      {value && (
        <ListRow icon={MapPinOff} title={t("games.meeting.remove")} onPress={() => choose(null)} />
      )}
      {battlefield && points.length > 0 && (
        <SectionHeader title={t("games.meeting.fieldPoints", { name: battlefield.name })} />
      )}
    </>
  );

  return (
    <>
      <PickerField
        label={t("games.meeting.pointLabel")}
        placeholder={t("games.meeting.none")}
        value={value ? coordinatesText(value) : undefined}
        onPress={() => setStep({ name: "menu" })}
      />
      {step?.name === "menu" && (
        <ListSheet
          title={t("games.meeting.point")}
          onClose={close}
          header={ways}
          items={points}
          renderRow={({ place }) => (
            <ListRow icon={MapPin} title={place.label} onPress={() => choose(place)} />
          )}
        />
      )}
      {/* A town's centre is seldom the spot, so the map opens there. */}
      <PlaceSheet
        open={step?.name === "search"}
        title={t("games.meeting.search")}
        onClose={close}
        onPick={(opensOn) => setStep({ name: "map", opensOn })}
        onPickPoint={(at) =>
          setStep({ name: "map", opensOn: { ...at, label: t("games.meeting.unnamed") } })
        }
      />
      {step?.name === "map" && (
        <FullScreenDialog title={t("games.meeting.point")} onClose={close}>
          <MeetingPointMap opensOn={step.opensOn} battlefield={battlefield} onChoose={choose} />
        </FullScreenDialog>
      )}
    </>
  );
}
