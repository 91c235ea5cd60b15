import { ACTIVITY_TYPES, gameInputSchema, NOTES_LENGTH, TITLE_LENGTH } from "@rtgo/shared";
import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ChoiceField, Field } from "../../../ui";
import { ACTIVITY_ICONS } from "../activity-icons";
import type { Draft } from "./draft";

type Props = { control: Control<Draft> };

export function TitleField({ control }: Props) {
  const { t } = useTranslation();
  const validate = (title: string) =>
    gameInputSchema.shape.title.safeParse(title).success ||
    (title.trim()
      ? t("games.form.tooLong", { count: TITLE_LENGTH })
      : t("games.form.titleRequired"));
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: "title", rules: { validate } });
  return (
    <Field
      ref={ref}
      label={t("games.form.title")}
      placeholder={t("games.form.titlePlaceholder")}
      value={value}
      error={error?.message}
      onChangeText={onChange}
    />
  );
}

export function ActivityField({ control }: Props) {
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

export function NotesField({ control }: Props) {
  const { t } = useTranslation();
  const validate = (notes: string) =>
    gameInputSchema.shape.notes.safeParse(notes).success ||
    t("games.form.tooLong", { count: NOTES_LENGTH });
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: "notes", rules: { validate } });
  return (
    <Field
      multiline
      ref={ref}
      label={t("games.form.notes")}
      placeholder={t("games.form.notesPlaceholder")}
      value={value}
      error={error?.message}
      onChangeText={onChange}
    />
  );
}
