import type { ReactNode } from "react";
import { type FieldValues, useController } from "react-hook-form";

import { FieldFrame } from "./FieldFrame";
import type { FieldProps } from "./fieldProps";
import { TextBox, type TextBoxProps } from "./TextBox";

const INPUT_PROPS_BY_KIND = {
  text: {},
  email: { inputMode: "email", autoCapitalize: "none", autoCorrect: false },
  phone: { inputMode: "tel" },
  url: { inputMode: "url", autoCapitalize: "none", autoCorrect: false },
  /** Plates, VINs, references and tax IDs. */
  code: { autoCapitalize: "characters", autoCorrect: false, isMonospace: true },
} satisfies Record<string, Partial<TextBoxProps>>;

export type TextFieldProps<Values extends FieldValues> = FieldProps<Values> &
  TextBoxProps & { kind?: keyof typeof INPUT_PROPS_BY_KIND };

export function TextField<Values extends FieldValues>({
  control,
  name,
  hint,
  warning,
  kind = "text",
  ...boxProps
}: TextFieldProps<Values>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <FieldFrame label={boxProps.label} hint={hint} warning={warning} error={fieldState.error}>
      <TextBox
        {...INPUT_PROPS_BY_KIND[kind]}
        {...boxProps}
        ref={ref}
        value={value ?? ""}
        onChangeText={(text) => {
          onChange(text);
          boxProps.onChangeText?.(text);
        }}
        onBlur={onBlur}
        error={fieldState.invalid}
      />
    </FieldFrame>
  );
}
