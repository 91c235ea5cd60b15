import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { DateTimeInput } from "./DateTimeInput";
import { FieldFrame, useFieldStyles, type FieldTexts } from "./FieldFrame";
import { IconButton } from "./IconButton";

interface DateTimeFieldProps extends FieldTexts {
  value: Date | null;
  onChange(value: Date): void;
  /** Makes the field optional. */
  onClear?(): void;
  /** Where the picker starts while the field is empty. */
  suggestion?: Date;
}

/** A day and time in the phone's zone. */
export function DateTimeField(props: DateTimeFieldProps) {
  const { value, onChange, onClear, suggestion, ...texts } = props;
  const { t } = useTranslation();
  const styles = useFieldStyles();
  return (
    <FieldFrame {...texts}>
      <View style={[styles.box, Boolean(texts.error) && styles.invalid]}>
        <DateTimeInput {...{ label: texts.label, value, suggestion, onChange, onClear }} />
        {value && onClear && (
          <IconButton
            icon={X}
            color="mutedText"
            label={t("common.clear", { what: texts.label })}
            onPress={onClear}
          />
        )}
      </View>
    </FieldFrame>
  );
}
