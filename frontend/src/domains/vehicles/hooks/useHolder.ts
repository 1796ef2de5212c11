import { VEHICLE_HOLDERS, type VehicleHolder } from "@bielora/core/vehicles/holder";

import { useDocumentWithPending } from "../../../hooks/useDocumentWithPending";
import type { RemoteData } from "../../../hooks/useSubscription";

/** The last holder, wrapped so that a vehicle without one is not rendered as "not found". */
export function useHolder(vehicleId: string): RemoteData<{ holder: VehicleHolder | null }> {
  const { data: holder, ...source } = useDocumentWithPending(VEHICLE_HOLDERS, vehicleId);
  return { ...source, data: holder === undefined ? undefined : { holder } };
}
