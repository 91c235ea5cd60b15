import { endsAfterStart, expectedEnd } from "@rtgo/shared";
import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { DateTimeField, useServerNow } from "../../../ui";
import { inGameZone } from "../game-time";
import type { Draft } from "./draft";

export function ScheduleFields({
  control,
  timeZone,
}: {
  control: Control<Draft>;
  timeZone?: string;
}) {
  const { t } = useTranslation();
  const now = useServerNow();
  const start = useController({ control, name: "startAt" });
  const end = useController({ control, name: "endAt" });
  const deadline = useController({ control, name: "answerBy" });
  const meeting = useController({ control, name: "meetAt" });
  const startAt = start.field.value;
  const endAt = end.field.value;
  const endProblem = endsAfterStart({ startAt, endAt }) ? "badTime" : "endBeforeStart";

  /** Moving the start moves the other times with it. */
  function moveStart(to: Date) {
    const shiftMs = to.getTime() - Date.parse(startAt);
    start.field.onChange(to.toISOString());
    for (const { field } of [end, deadline, meeting]) {
      if (field.value) field.onChange(new Date(Date.parse(field.value) + shiftMs).toISOString());
    }
  }

  function startHint() {
    if (Date.parse(startAt) < now) return t("games.form.startPassed");
    const inZone = timeZone && inGameZone({ startAt, endAt: null, timeZone });
    return inZone ? `${t("games.form.ownZone")} ${t("games.inZone", inZone)}` : undefined;
  }

  return (
    <>
      <DateTimeField
        label={t("games.form.start")}
        hint={startHint()}
        error={start.fieldState.error && t("games.form.badTime")}
        value={new Date(startAt)}
        onChange={moveStart}
      />
      <DateTimeField
        label={t("games.form.end")}
        error={end.fieldState.error && t(`games.form.${endProblem}`)}
        value={endAt ? new Date(endAt) : null}
        suggestion={new Date(expectedEnd({ startAt, endAt: null }))}
        onChange={(to) => end.field.onChange(to.toISOString())}
        onClear={() => end.field.onChange(null)}
      />
    </>
  );
}
