import { MEETING_LABEL_LENGTH, meetsByStart, MINUTE } from "@rtgo/shared";
import { type Control, useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { DateTimeField, Field } from "../../../ui";
import type { Draft } from "./draft";
import { MeetingPointField } from "./MeetingPointField";

const USUAL_LEAD_MS = 30 * MINUTE;

export function MeetingFields({ control }: { control: Control<Draft> }) {
  const { t } = useTranslation();
  const [startAt, battlefieldId] = useWatch({ control, name: ["startAt", "battlefieldId"] });
  const time = useController({ control, name: "meetAt" });
  const point = useController({ control, name: "meetingPoint" });
  const meetAt = time.field.value;
  const { value: place, onChange: setPlace } = point.field;
  const timeProblem = meetsByStart({ startAt, meetAt })
    ? "games.form.badTime"
    : "games.meeting.timeRule";

  return (
    <>
      <MeetingPointField value={place} battlefieldId={battlefieldId} onChange={setPlace} />
      {place && (
        <Field
          label={t("games.meeting.name")}
          hint={t("games.meeting.nameHint")}
          error={
            point.fieldState.error && t("games.meeting.nameRule", { count: MEETING_LABEL_LENGTH })
          }
          selectTextOnFocus={place.label === t("games.meeting.unnamed")}
          value={place.label}
          onChangeText={(label) => setPlace({ ...place, label })}
        />
      )}
      <DateTimeField
        label={t("games.meeting.timeLabel")}
        error={time.fieldState.error && t(timeProblem)}
        value={meetAt ? new Date(meetAt) : null}
        suggestion={new Date(Date.parse(startAt) - USUAL_LEAD_MS)}
        onChange={(to) => time.field.onChange(to.toISOString())}
        onClear={() => time.field.onChange(null)}
      />
    </>
  );
}
