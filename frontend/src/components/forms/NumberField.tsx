import { formatFixedPoint, parseTypedNumber } from "@bielora/core/common/decimal";
import { getDecimalSeparator } from "@bielora/core/common/formatters";
import { type ReactNode, useState } from "react";
import { type FieldValues, useController } from "react-hook-form";

import { FieldFrame } from "./FieldFrame";
import type { FieldProps } from "./fieldProps";
import { TextBox, type TextBoxProps } from "./TextBox";
import { useLanguage } from "../../hooks/useLanguage";
import { useSession } from "../../hooks/useSession";

type NumberFieldProps<Values extends FieldValues> = FieldProps<Values> &
  TextBoxProps & {
    /** Implied decimals of the form's integer value: with 2, the text "89,50" is the value 8950. */
    scale?: number;
    /** The form's value when the text is empty. */
    emptyValue?: 0 | null;
    keepsTrailingZeros?: boolean;
  };

/** Edits a fixed-point integer. Malformed text becomes NaN, which the schema rejects. */
export function NumberField<Values extends FieldValues>({
  control,
  name,
  hint,
  warning,
  scale = 0,
  emptyValue = null,
  keepsTrailingZeros = false,
  ...boxProps
}: NumberFieldProps<Values>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const separator = getDecimalSeparator(useLanguage());
  const [typed, setTyped] = useState<{ text: string; value: number | null } | null>(null);

  function getText(): string {
    // The typed text is kept until other code changes the form's value.
    if (typed && Object.is(typed.value, value)) return typed.text;
    if (!Number.isInteger(value) || value === emptyValue) return "";
    const text = formatFixedPoint(value, scale, separator);
    return scale === 0 || keepsTrailingZeros ? text : text.replace(/[.,]?0+$/, "");
  }

  function handleTextChange(text: string): void {
    const parsed =
      text.trim() === "" ? emptyValue : (parseTypedNumber(text, scale, separator) ?? NaN);
    setTyped({ text, value: parsed });
    onChange(parsed);
  }

  return (
    <FieldFrame label={boxProps.label} hint={hint} warning={warning} error={fieldState.error}>
      <TextBox
        inputMode={scale === 0 ? "numeric" : "decimal"}
        placeholder={emptyValue === 0 ? formatFixedPoint(0, scale, separator) : undefined}
        {...boxProps}
        ref={ref}
        value={getText()}
        onChangeText={handleTextChange}
        onBlur={onBlur}
        error={fieldState.invalid}
      />
    </FieldFrame>
  );
}

/** Edits cents in the company's currency. Empty text is 0 unless `emptyValue` is null. */
export function MoneyField<Values extends FieldValues>(props: NumberFieldProps<Values>): ReactNode {
  const { currency } = useSession().company;
  return (
    <NumberField
      scale={2}
      emptyValue={0}
      keepsTrailingZeros
      suffix={currency === "EUR" ? "€" : currency}
      {...props}
    />
  );
}

/** Edits basis points as a percentage. */
export function PercentField<Values extends FieldValues>(
  props: NumberFieldProps<Values>,
): ReactNode {
  return <NumberField scale={2} suffix="%" {...props} />;
}
