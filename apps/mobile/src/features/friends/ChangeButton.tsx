import type { Api } from "@rtgo/client";
import type { Person } from "@rtgo/shared";
import { useTranslation } from "react-i18next";
import { Button } from "../../ui";
import { useFriendChange } from "../people/use-friend-change";

interface ChangeButtonProps {
  label: string;
  person: Person;
  variant?: "success" | "secondary";
  write(api: Api): Promise<unknown>;
}

/** A row's button. A screen reader hears whom it is about. */
export function ChangeButton({ label, person, variant, write }: ChangeButtonProps) {
  const { t } = useTranslation();
  const change = useFriendChange(write);
  return (
    <Button
      size="small"
      variant={variant}
      label={label}
      aria-label={t("friends.actionOn", { action: label, name: person.displayName })}
      busy={change.isPending}
      onPress={() => change.mutate()}
    />
  );
}
