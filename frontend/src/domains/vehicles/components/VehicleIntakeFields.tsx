import { PAPERS_STATUSES } from "@bielora/core/vehicles/vehicle";
import type { ReactNode } from "react";
import type { Control } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { MoneyField, NumberField } from "../../../components/forms/NumberField";
import { SelectField } from "../../../components/forms/SelectField";
import { TextField } from "../../../components/forms/TextField";
import { Columns } from "../../../components/layout/Columns";
import { Section } from "../../../components/layout/Section";
import { PhotosField } from "../../photos/components/PhotosField";
import type { VehicleFormValues } from "../hooks/useVehicleForm";

/** The optional fields of a vehicle. */
export function VehicleIntakeFields({
  control,
}: {
  control: Control<VehicleFormValues>;
}): ReactNode {
  const { t } = useTranslation();
  const papersOptions = PAPERS_STATUSES.map((value) => ({
    value,
    label: t(`vehicles.papers.${value}`),
  }));
  return (
    <Section title={t("vehicles.form.intake")}>
      <Columns minColumnWidth={130}>
        <MoneyField
          control={control}
          name="fields.pricePaidCents"
          emptyValue={null}
          label={t("vehicles.fields.pricePaid")}
        />
        <NumberField
          control={control}
          name="fields.mileageKm"
          suffix="km"
          label={t("vehicles.fields.mileage")}
        />
      </Columns>
      <Columns minColumnWidth={130}>
        <TextField
          control={control}
          name="fields.engineCode"
          kind="code"
          label={t("vehicles.fields.engineCode")}
        />
        <TextField
          control={control}
          name="fields.gearboxCode"
          kind="code"
          label={t("vehicles.fields.gearboxCode")}
        />
      </Columns>
      <Columns>
        <TextField control={control} name="fields.colour" label={t("vehicles.fields.colour")} />
        <SelectField
          control={control}
          name="fields.papers"
          label={t("vehicles.fields.papers")}
          options={[{ value: null, label: t("vehicles.papers.missing") }, ...papersOptions]}
        />
      </Columns>
      <PhotosField control={control} name="photos" />
    </Section>
  );
}
