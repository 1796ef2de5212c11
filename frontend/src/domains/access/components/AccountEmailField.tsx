import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { TextField, type TextFieldProps } from "../../../components/forms/TextField";

/** Carries the typed address from one sign-in form to the next. */
export interface SharedEmailProps {
  initialEmail: string;
  onEmailChange(email: string): void;
}

export function AccountEmailField<Values extends FieldValues>(
  props: Pick<TextFieldProps<Values>, "control" | "name" | "onChangeText" | "onSubmitEditing">,
): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField {...props} label={t("common.fields.email")} kind="email" autoComplete="email" />
  );
}
