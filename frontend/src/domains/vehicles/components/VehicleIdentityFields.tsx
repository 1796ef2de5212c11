import { FUELS, VEHICLES, vinSchema } from "@bielora/core/vehicles/vehicle";
import type { ReactNode } from "react";
import { type UseFormReturn, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ChoiceField } from "../../../components/forms/ChoiceField";
import { DateField } from "../../../components/forms/DateField";
import { NumberField } from "../../../components/forms/NumberField";
import { TextField } from "../../../components/forms/TextField";
import { Columns } from "../../../components/layout/Columns";
import { Section } from "../../../components/layout/Section";
import { useReplicaRecords } from "../../../hooks/useReplica";
import { useMakeSuggestion } from "../hooks/useMakeSuggestion";
import type { VehicleFormValues } from "../hooks/useVehicleForm";

interface VehicleIdentityFieldsProps {
  form: UseFormReturn<VehicleFormValues>;
  vehicleId: string;
}

/** The required fields of a vehicle. */
export function VehicleIdentityFields({ form, vehicleId }: VehicleIdentityFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  useMakeSuggestion(form);
  const vin = vinSchema.safeParse(useWatch({ control, name: "fields.vin" })).data;
  const vehicleWithSameVin = useReplicaRecords(VEHICLES).data?.find(
    (vehicle) => vehicle.vin === vin && vehicle.id !== vehicleId,
  );
  return (
    <Section>
      <Columns>
        <TextField
          control={control}
          name="fields.plate"
          kind="code"
          label={t("vehicles.fields.plate")}
        />
        <TextField
          control={control}
          name="fields.vin"
          kind="code"
          label={t("vehicles.fields.vin")}
          warning={
            vehicleWithSameVin &&
            t("vehicles.form.repeatedVin", { plate: vehicleWithSameVin.plate })
          }
        />
      </Columns>
      <Columns minColumnWidth={130}>
        <TextField
          control={control}
          name="fields.make"
          label={t("vehicles.fields.make")}
          autoCorrect={false}
        />
        <TextField
          control={control}
          name="fields.model"
          label={t("vehicles.fields.model")}
          autoCorrect={false}
        />
      </Columns>
      <Columns minColumnWidth={130}>
        <NumberField
          control={control}
          name="fields.year"
          label={t("vehicles.fields.year")}
          maxLength={4}
        />
        <NumberField
          control={control}
          name="fields.massKg"
          label={t("vehicles.fields.massKg")}
          suffix="kg"
          hint={t("vehicles.form.massHint")}
        />
      </Columns>
      <ChoiceField
        control={control}
        name="fields.fuel"
        label={t("vehicles.fields.fuel")}
        options={FUELS.map((value) => ({ value, label: t(`vehicles.fuels.${value}`) }))}
      />
      <DateField control={control} name="fields.entryDate" label={t("vehicles.fields.entryDate")} />
    </Section>
  );
}
