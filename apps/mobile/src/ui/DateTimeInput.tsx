import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Platform } from "react-native";
import { formatDayTime } from "../format";
import { Button } from "./Button";
import { useFieldStyles } from "./FieldFrame";
import { Pressable } from "./Pressable";
import { Sheet } from "./Sheet";
import { Text } from "./Text";

export interface DateTimeInputProps {
  label: string;
  value: Date | null;
  suggestion?: Date;
  onChange(value: Date): void;
  onClear?(): void;
}

// Android has no picker for both, so the day's dialog leads to the time's.
function pickOnAndroid(start: Date, onChange: (value: Date) => void) {
  DateTimePickerAndroid.open({
    mode: "date",
    value: start,
    onValueChange: (_day, value) =>
      DateTimePickerAndroid.open({
        mode: "time",
        value,
        onValueChange: (_time, picked) => onChange(picked),
      }),
  });
}

export function DateTimeInput({ label, value, suggestion, onChange }: DateTimeInputProps) {
  const { t } = useTranslation();
  const styles = useFieldStyles();
  const [draft, setDraft] = useState<Date | null>(null);
  const shown = value ? formatDayTime(value) : t("common.notSet");

  function open() {
    Keyboard.dismiss();
    const start = value ?? suggestion ?? new Date();
    if (Platform.OS === "android") pickOnAndroid(start, onChange);
    else setDraft(start);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${label}: ${shown}`}
        onPress={open}
        style={({ pressed }) => [styles.value, pressed && { opacity: 0.6 }]}
      >
        <Text color={value ? "text" : "mutedText"}>{shown}</Text>
      </Pressable>
      {draft && (
        <Sheet open title={label} onClose={() => setDraft(null)}>
          <DateTimePicker
            mode="datetime"
            display="inline"
            value={draft}
            onValueChange={(_event, picked) => setDraft(picked)}
          />
          <Button
            label={t("common.done")}
            onPress={() => {
              setDraft(null);
              onChange(draft);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
