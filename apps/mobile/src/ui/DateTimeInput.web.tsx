import { format } from "date-fns/format";
import { font, space, useTheme } from "../theme";
import type { DateTimeInputProps } from "./DateTimeInput";

/** The browser's field does not wrap, so any larger would hide the time on a small phone. */
const MAX_SCALE = 1.15;

export function DateTimeInput({ label, value, onChange, onClear }: DateTimeInputProps) {
  const { colors, dark } = useTheme();
  return (
    <input
      type="datetime-local"
      aria-label={label}
      max="9999-12-31T23:59"
      value={value ? format(value, "yyyy-MM-dd'T'HH:mm") : ""}
      onChange={({ target }) => (target.value ? onChange(new Date(target.value)) : onClear?.())}
      style={{
        flex: 1,
        minWidth: 0,
        padding: `${space.md}px ${space.md}px ${space.md}px 0`,
        border: "none",
        outline: "none",
        background: "none",
        color: value ? colors.text : colors.mutedText,
        colorScheme: dark ? "dark" : "light",
        fontFamily: "system-ui, sans-serif",
        fontSize: font("body", MAX_SCALE).fontSize,
      }}
    />
  );
}
