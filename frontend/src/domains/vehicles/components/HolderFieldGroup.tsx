import type { HolderFields } from "@bielora/core/vehicles/holder";
import type { ReactNode } from "react";
import type { Control, FieldPath, FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { AddressFields } from "../../../components/forms/AddressFields";
import { CountryField } from "../../../components/forms/CountryField";
import { TextField } from "../../../components/forms/TextField";
import { Columns } from "../../../components/layout/Columns";

/** Edits the `HolderFields` at the form path `holder`. */
export function HolderFieldGroup<Values extends FieldValues & { holder: HolderFields }>({
  control,
}: {
  control: Control<Values>;
}): ReactNode {
  const { t } = useTranslation();
  const getPath = (key: keyof HolderFields): FieldPath<Values> =>
    `holder.${key}` as FieldPath<Values>;
  return (
    <>
      <TextField
        control={control}
        name={getPath("name")}
        label={t("common.fields.name")}
        autoCapitalize="words"
      />
      <Columns>
        <TextField
          control={control}
          name={getPath("idNumber")}
          kind="code"
          label={t("vehicles.holder.idNumber")}
        />
        <CountryField
          control={control}
          name={getPath("nationality")}
          label={t("vehicles.holder.nationality")}
        />
      </Columns>
      <AddressFields control={control} name={getPath("address")} />
    </>
  );
}
