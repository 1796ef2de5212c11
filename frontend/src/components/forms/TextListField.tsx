import { compact, isEqual, uniq } from "es-toolkit";
import { type ReactNode, useState } from "react";
import { type FieldValues, useController } from "react-hook-form";

import { FieldFrame } from "./FieldFrame";
import type { FieldProps } from "./fieldProps";
import { TextBox, type TextBoxProps } from "./TextBox";

function parseLines(text: string): string[] {
  return uniq(compact(text.split("\n").map((line) => line.trim())));
}

/** Edits a list of distinct codes as text, one per line. */
export function TextListField<Values extends FieldValues>({
  control,
  name,
  hint,
  parseItems = parseLines,
  ...boxProps
}: FieldProps<Values> & TextBoxProps & { parseItems?(text: string): string[] }): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const [typedText, setTypedText] = useState("");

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
