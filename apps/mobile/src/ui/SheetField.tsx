import { useState } from "react";
import { Field, type FieldProps } from "./Field";
import { SheetInput } from "./sheet-input";

/** A field inside a `Sheet`, which lifts the sheet above the keyboard. */
export function SheetField({ value, onChangeText, ...rest }: FieldProps) {
  // The owner's value crosses the sheet's portal one render late, which would move the caret.
  const [text, setText] = useState({ given: value, shown: value });
  if (text.given !== value) setText({ given: value, shown: value });
  return (
    <Field
      {...rest}
      Input={SheetInput}
      value={text.shown}
      onChangeText={(typed) => {
        setText({ given: value, shown: typed });
        onChangeText?.(typed);
      }}
    />
  );
}
