import type { ReactNode } from "react";
import type { FieldPath, FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { FieldProps } from "./fieldProps";
import { TextField } from "./TextField";
import { Columns } from "../layout/Columns";

/** Edits the `Address` at the form path `name`. */
export function AddressFields<Values extends FieldValues>({
  control,
  name,
}: Pick<FieldProps<Values>, "control" | "name">): ReactNode {
  const { t } = useTranslation();

  function renderField(key: "street" | "postcode" | "city"): ReactNode {
    return (
      <TextField
        control={control}
        name={`${name}.${key}` as FieldPath<Values>}
        label={t(`common.fields.${key}`)}
      />
    );
  }

  return (
    <>
      {renderField("street")}
      <Columns minColumnWidth={120}>
        {renderField("postcode")}
        {renderField("city")}
      </Columns>
    </>
  );
}
