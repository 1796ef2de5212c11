import { compact, isEqual, uniq } from "es-toolkit";
import { type ReactNode, useState } from "react";
import { type FieldValues, useController } from "react-hook-form";

import { FieldFrame } from "./FieldFrame";
import type { FieldProps } from "./fieldProps";
import { TextBox, type TextBoxProps } from "./TextBox";

/** Edits a list of distinct codes as text, one per line. */
export function TextListField<Values extends FieldValues>({
  control,
  name,
  hint,
  separator = /\n/,
  ...boxProps
}: FieldProps<Values> & TextBoxProps & { separator?: RegExp }): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const [typedText, setTypedText] = useState("");

  function parseItems(text: string): string[] {
    return uniq(compact(text.split(separator).map((item) => item.trim())));
  }

  function handleTextChange(text: string): void {
    setTypedText(text);
    onChange(parseItems(text));
  }

  // Errors of single items arrive as a sparse array.
  const error = [fieldState.error].flat().find(Boolean);
  return (
    <FieldFrame label={boxProps.label} hint={hint} error={error}>
      <TextBox
        multiline
        isMonospace
        autoCapitalize="characters"
        autoCorrect={false}
        {...boxProps}
        ref={ref}
        // The typed text is kept until other code changes the form's value.
        value={isEqual(parseItems(typedText), value) ? typedText : value.join("\n")}
        onChangeText={handleTextChange}
        onBlur={onBlur}
        error={fieldState.invalid}
      />
    </FieldFrame>
  );
}
