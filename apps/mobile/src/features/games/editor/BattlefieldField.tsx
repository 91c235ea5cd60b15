import { useInfiniteQuery } from "@tanstack/react-query";
import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useAccount } from "../../../client-context";
import { ChoiceField, useErrorText, useWholeList } from "../../../ui";
import type { Draft } from "./draft";

interface BattlefieldFieldProps {
  control: Control<Draft>;
  /** The name of the game's battlefield, shown until the list has loaded. */
  current?: string;
}

export function BattlefieldField({ control, current }: BattlefieldFieldProps) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { field } = useController({ control, name: "battlefieldId" });
  const query = useInfiniteQuery(useAccount().queries.paged("listBattlefields"));
  const battlefields = useWholeList(query);
  return (
    <ChoiceField
      label={t("games.form.battlefield")}
      placeholder={current}
      hint={query.data && battlefields.length === 0 ? t("games.form.drawFirst") : undefined}
      error={!query.data && query.error ? errorText(query.error) : undefined}
      options={[
        { value: null, label: t("games.form.noBattlefield") },
        ...battlefields.map(({ id, name }) => ({ value: id, label: name })),
      ]}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
