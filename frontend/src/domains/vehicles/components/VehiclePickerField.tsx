import { searchVehicles } from "@bielora/core/vehicles/searchVehicles";
import { getVehicleName, VEHICLES } from "@bielora/core/vehicles/vehicle";
import { canTakePart } from "@bielora/core/vehicles/vehicleState";
import { type ReactNode, useState } from "react";
import { type FieldValues, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { FieldProps } from "../../../components/forms/fieldProps";
import { SelectField } from "../../../components/forms/SelectField";
import { useReplicaRecords } from "../../../hooks/useReplica";

/** Edits a vehicle id or null. It offers only the vehicles from which a part can be taken. */
export function VehiclePickerField<Values extends FieldValues>(
  props: FieldProps<Values>,
): ReactNode {
  const { t } = useTranslation();
  const [initialVehicleId] = useState<unknown>(
    useWatch({ control: props.control, name: props.name }),
  );
  const vehicles = (useReplicaRecords(VEHICLES).data ?? []).filter(
    (vehicle) => canTakePart(vehicle) || vehicle.id === initialVehicleId,
  );
  const options = searchVehicles(vehicles, "").map((vehicle) => ({
    value: vehicle.id,
    label: `${vehicle.plate} · ${getVehicleName(vehicle)}`,
    description: vehicle.vin,
  }));
  return (
    <SelectField
      hint={t("vehicles.pickerHint")}
      {...props}
      options={[{ value: null, label: t("common.none") }, ...options]}
    />
  );
}
