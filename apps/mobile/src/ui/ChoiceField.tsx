import type { LucideIcon } from "lucide-react-native";
import { useState } from "react";
import { ChoiceRow } from "./ChoiceRow";
import type { FieldTexts } from "./FieldFrame";
import { PickerField } from "./PickerField";
import { Sheet } from "./Sheet";

interface ChoiceFieldProps<T> extends FieldTexts {
  options: readonly { value: T; label: string; icon?: LucideIcon }[];
  value: T | undefined;
  placeholder?: string;
  onChange(value: T): void;
}

/** One choice out of a list, made in a sheet. */
export function ChoiceField<T extends string | number | null>(props: ChoiceFieldProps<T>) {
  const { options, value, onChange, ...texts } = props;
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <>
      <PickerField {...texts} value={chosen?.label} onPress={() => setOpen(true)} />
      <Sheet open={open} onClose={() => setOpen(false)} title={texts.label} flush>
        {options.map((option) => (
          <ChoiceRow
            key={option.value}
            title={option.label}
            icon={option.icon}
            checked={option === chosen}
            onPress={() => {
              setOpen(false);
              onChange(option.value);
            }}
          />
        ))}
      </Sheet>
    </>
  );
}
