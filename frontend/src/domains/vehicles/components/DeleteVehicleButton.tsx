import type { Vehicle } from "@bielora/core/vehicles/vehicle";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmButton } from "../../../components/feedback/ConfirmButton";
import { submitCommand } from "../../../store/offline";

export function DeleteVehicleButton({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const { t } = useTranslation();

  async function deleteVehicle(): Promise<void> {
    await submitCommand("deleteVehicle", { vehicleId: vehicle.id });
    router.dismissTo("/vehicles");
  }

  return (
    <ConfirmButton
      label={t("vehicles.delete.action")}
      title={t("vehicles.delete.title", { plate: vehicle.plate })}
      message={t("vehicles.delete.message")}
      onConfirm={deleteVehicle}
    />
  );
}
