import type { Control, FieldPath, FieldValues } from "react-hook-form";

export interface FieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  /** A caution that does not block saving. */
  warning?: string;
}
