import { type Vehicle, VEHICLES } from "@bielora/core/vehicles/vehicle";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { RecordScreen } from "../../../components/layout/RecordScreen";
import { useReplicaRecord } from "../../../hooks/useReplica";

interface VehicleRouteProps {
  children(vehicle: Vehicle): ReactNode;
}

/** Loads the vehicle named by the route's `id` parameter, and renders its screen. */
export function VehicleRoute({ children }: VehicleRouteProps): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordScreen title={t("vehicles.vehicle")} source={useReplicaRecord(VEHICLES, id)}>
      {children}
    </RecordScreen>
  );
}
