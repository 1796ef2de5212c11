import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { TextField, type TextFieldProps } from "../../../components/forms/TextField";

export function AccountEmailField<Values extends FieldValues>(
  props: Pick<TextFieldProps<Values>, "control" | "name" | "onSubmitEditing">,
): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField {...props} label={t("common.fields.email")} kind="email" autoComplete="email" />
  );
}
