import type { ReactNode } from "react";
import { type FieldValues, useController } from "react-hook-form";

import { FieldFrame } from "./FieldFrame";
import type { FieldProps } from "./fieldProps";
import { ChipGroup } from "../ui/ChipGroup";
import type { Option } from "../ui/option";

/** A single choice among a few options, all visible. Use `SelectField` for long lists. */
export function ChoiceField<Values extends FieldValues>({
  control,
  name,
  options,
  ...frameProps
}: FieldProps<Values> & { options: readonly Option<unknown>[] }): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <FieldFrame {...frameProps} ref={ref} error={fieldState.error}>
      <ChipGroup label={frameProps.label} options={options} value={value} onChange={onChange} />
    </FieldFrame>
  );
}
