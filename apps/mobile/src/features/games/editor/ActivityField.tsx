import { ACTIVITY_TYPES } from "@rtgo/shared";
import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ChoiceField } from "../../../ui";
import { ACTIVITY_ICONS } from "../activity-icons";
import type { Draft } from "./draft";

export function ActivityField({ control }: { control: Control<Draft> }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: "activityType" });
  return (
    <ChoiceField
      label={t("games.form.activity")}
      options={ACTIVITY_TYPES.map((value) => ({
        value,
        label: t(`games.activity.${value}`),
        icon: ACTIVITY_ICONS[value],
      }))}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
