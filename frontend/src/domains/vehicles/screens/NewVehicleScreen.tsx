import { EMPTY_INTAKE_FIELDS, VEHICLES } from "@bielora/core/vehicles/vehicle";
import { randomUUID } from "expo-crypto";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { FormScreen } from "../../../components/forms/FormScreen";
import { Section } from "../../../components/layout/Section";
import { IconTile } from "../../../components/ui/IconTile";
import { ListItem } from "../../../components/ui/ListItem";
import { useReplicaRecords } from "../../../hooks/useReplica";
import { useToday } from "../../../hooks/useToday";
import { submitCommand } from "../../../store/offline";
import { useReopenedCommand } from "../../offline/hooks/useReopenedCommand";
import { HolderFieldGroup } from "../components/HolderFieldGroup";
import { VehicleIdentityFields } from "../components/VehicleIdentityFields";
import { VehicleIntakeFields } from "../components/VehicleIntakeFields";
import { useVehicleForm, type VehicleFormValues } from "../hooks/useVehicleForm";
import { requireUniqueVehicle } from "../services/requireUniqueVehicle";

export function NewVehicleScreen(): ReactNode {
  const { t } = useTranslation();
  const reopened = useReopenedCommand("createVehicle");
  const vehicles = useReplicaRecords(VEHICLES).data ?? [];
  // A reopened command keeps its id, so that edits rejected along with it still find the vehicle.
  const [vehicleId] = useState(() => reopened?.input.vehicleId ?? randomUUID());
  const [showsIntake, setShowsIntake] = useState(reopened !== null);
  const emptyFields = {
    ...EMPTY_INTAKE_FIELDS,
    plate: "",
    vin: "",
    make: "",
    model: "",
    // react-hook-form reports `isDirty` when a registered field has no key in the default values.
    year: undefined,
    massKg: undefined,
    fuel: undefined,
    entryDate: useToday(),
  };
  const form = useVehicleForm(reopened?.input ?? { fields: emptyFields, photos: [] });

  async function createVehicle(values: VehicleFormValues): Promise<void> {
    requireUniqueVehicle(vehicles, vehicleId, values.fields);
    await submitCommand("createVehicle", { ...values, vehicleId }, { replaces: reopened?.id });
  }

  return (
    <FormScreen
      title={t("vehicles.form.newTitle")}
      form={form}
      onSubmit={createVehicle}
      onSaved={() => router.replace(`/vehicles/${vehicleId}`)}
    >
      <VehicleIdentityFields form={form} vehicleId={vehicleId} />
      {showsIntake ? (
        <>
          <VehicleIntakeFields control={form.control} />
          <Section title={t("vehicles.holder.title")} description={t("vehicles.holder.privacy")}>
            <HolderFieldGroup control={form.control} />
          </Section>
        </>
      ) : (
        <ListItem
          leading={<IconTile icon="plus" />}
          title={t("vehicles.form.addIntake")}
          description={t("vehicles.form.addIntakeHint")}
          onPress={() => setShowsIntake(true)}
        />
      )}
    </FormScreen>
  );
}
