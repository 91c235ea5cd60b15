import { useController, type Control, type FieldValues, type Path } from "react-hook-form";
import { Field, type FieldProps } from "./Field";

export interface FormFieldProps<Values extends FieldValues> extends FieldProps {
  control: Control<Values>;
  name: Path<Values>;
  /** Shown when the text breaks the form's schema. An `error`, such as the server's, comes first. */
  rule: string;
}

/** A text field of a react-hook-form form. */
export function FormField<Values extends FieldValues>(props: FormFieldProps<Values>) {
  const { control, name, rule, error, onChangeText, ...rest } = props;
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onBlur, onChange } = field;
  return (
    <Field
      {...rest}
      ref={ref}
      value={value}
      error={error ?? (fieldState.invalid ? rule : undefined)}
      onBlur={onBlur}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
    />
  );
}
