import { type ReactNode, useState } from "react";
import { type FieldValues, useController } from "react-hook-form";

import { FieldFrame, type FieldFrameProps } from "./FieldFrame";
import type { FieldProps } from "./fieldProps";
import { PickerBox } from "./PickerBox";
import type { Option } from "../ui/option";
import { OptionDialog } from "../ui/OptionDialog";

interface SelectProps<Value> extends Omit<FieldFrameProps, "children"> {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
}

/** A single choice from a searchable dialog, outside a form. */
export function Select<Value>({
  options,
  value,
  onChange,
  ...frameProps
}: SelectProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const { label, error } = frameProps;
  return (
    <FieldFrame {...frameProps}>
      <PickerBox
        label={label}
        valueText={options.find((option) => option.value === value)?.label}
        isInvalid={error !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionDialog
          title={label}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

export function SelectField<Values extends FieldValues>({
  control,
  name,
  ...selectProps
}: FieldProps<Values> & { options: readonly Option<unknown>[] }): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <Select {...selectProps} ref={ref} value={value} onChange={onChange} error={fieldState.error} />
  );
}
