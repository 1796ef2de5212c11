import { isPlausibleTaxId } from "@bielora/core/company/taxId";
import type { ReactNode } from "react";
import { type FieldValues, get, useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { FieldProps } from "./fieldProps";
import { TextField } from "./TextField";

interface TaxIdFieldProps<Values extends FieldValues> extends Pick<
  FieldProps<Values>,
  "control" | "name"
> {
  country: string | undefined;
}

/** Warns about a wrong checksum once the field has been left, and still allows saving. */
export function TaxIdField<Values extends FieldValues>({
  control,
  name,
  country,
}: TaxIdFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  const taxId: string = useWatch({ control, name });
  const isTouched = get(useFormState({ control, name }).touchedFields, name);
  const hasWarning = isTouched && country && !isPlausibleTaxId(country, taxId);
  return (
    <TextField
      control={control}
      name={name}
      kind="code"
      label={t("common.fields.taxId")}
      warning={hasWarning ? t("common.fields.taxIdWarning") : undefined}
    />
  );
}
