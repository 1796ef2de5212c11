import { EMPTY_HOLDER_FIELDS } from "@bielora/core/vehicles/holder";
import { type Vehicle, vehicleFieldsSchema, VEHICLES } from "@bielora/core/vehicles/vehicle";
import { pick } from "es-toolkit";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { FormScreen } from "../../../components/forms/FormScreen";
import { useReplicaRecords } from "../../../hooks/useReplica";
import { submitCommand } from "../../../store/offline";
import { useReopenedCommand } from "../../offline/hooks/useReopenedCommand";
import { VehicleIdentityFields } from "../components/VehicleIdentityFields";
import { VehicleIntakeFields } from "../components/VehicleIntakeFields";
import { VehicleRoute } from "../components/VehicleRoute";
import { useVehicleForm, type VehicleFormValues } from "../hooks/useVehicleForm";
import { requireUniqueVehicle } from "../services/requireUniqueVehicle";

function getFormValues(vehicle: Vehicle): VehicleFormValues {
  const fields = pick(vehicle, vehicleFieldsSchema.keyof().options);
  return { fields, photos: vehicle.photos, holder: EMPTY_HOLDER_FIELDS };
}

function EditVehicleForm({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const { t } = useTranslation();
  const reopened = useReopenedCommand("updateVehicle");
  const vehicles = useReplicaRecords(VEHICLES).data ?? [];
  const [expectedVersion, setExpectedVersion] = useState(vehicle.version);
  const form = useVehicleForm(reopened?.input ?? getFormValues(vehicle));

  async function updateVehicle({ fields, photos }: VehicleFormValues): Promise<void> {
    requireUniqueVehicle(vehicles, vehicle.id, fields);
    const input = { vehicleId: vehicle.id, fields, photos, expectedVersion };
    await submitCommand("updateVehicle", input, { replaces: reopened?.id });
  }

  function reloadVehicle(): void {
    form.reset(getFormValues(vehicle));
    setExpectedVersion(vehicle.version);
  }

  return (
    <FormScreen
      title={t("vehicles.form.editTitle")}
      subtitle={vehicle.plate}
      form={form}
      onSubmit={updateVehicle}
      onReload={reloadVehicle}
    >
      <VehicleIdentityFields form={form} vehicleId={vehicle.id} />
      <VehicleIntakeFields control={form.control} />
    </FormScreen>
  );
}

export function EditVehicleScreen(): ReactNode {
  return <VehicleRoute>{(vehicle) => <EditVehicleForm vehicle={vehicle} />}</VehicleRoute>;
}
