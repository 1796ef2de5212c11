import type { ReactNode } from "react";
import type { Control } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { TextField } from "../../../components/forms/TextField";

interface CodeFieldProps {
  control: Control<{ code: string }>;
  onSubmitEditing?(): void;
}

export function CodeField(props: CodeFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      {...props}
      name="code"
      label={t("access.code.label")}
      isMonospace
      autoFocus
      inputMode="numeric"
      autoComplete="one-time-code"
    />
  );
}
