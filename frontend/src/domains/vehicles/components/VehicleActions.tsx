import type { Vehicle } from "@bielora/core/vehicles/vehicle";
import { canTakePart, getNextVehicleState } from "@bielora/core/vehicles/vehicleState";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ErrorNotice } from "../../../components/feedback/Notice";
import { ButtonRow } from "../../../components/layout/ButtonRow";
import { Button } from "../../../components/ui/Button";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { usePermission } from "../../../hooks/useSession";

/** The footer of an open vehicle. Its main button takes the vehicle to its next state. */
export function VehicleActions({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const { t } = useTranslation();
  const canWrite = usePermission("vehicles.write");
  const dismantling = useAsyncAction(async () => {
    // Throws the reason why no part can be taken yet.
    getNextVehicleState(vehicle.state, "takePart");
    router.navigate(`/stock/new?vehicleId=${vehicle.id}`);
  });
  const isDepolluted = canTakePart(vehicle);
  return (
    <>
      {!isDepolluted && <ErrorNotice error={dismantling.error} />}
      <ButtonRow>
        {canWrite && isDepolluted && (
          <Button
            variant="secondary"
            label={t("vehicles.actions.close")}
            onPress={() => router.navigate(`/vehicles/${vehicle.id}/close`)}
          />
        )}
        <Button
          variant={isDepolluted ? "primary" : "secondary"}
          label={t("vehicles.actions.dismantlePart")}
          onPress={dismantling.run}
        />
        {!isDepolluted && (
          <Button
            label={t(
              vehicle.state === "received"
                ? "vehicles.actions.startDepollution"
                : "vehicles.actions.continueDepollution",
            )}
            onPress={() => router.navigate(`/vehicles/${vehicle.id}/depollution`)}
          />
        )}
      </ButtonRow>
    </>
  );
}
