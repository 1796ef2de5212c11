import type { Vehicle } from "@bielora/core/vehicles/vehicle";
import {
  getCurrentWasteEntries,
  WASTE_ENTRIES,
  type WasteEntry,
} from "@bielora/core/waste/wasteEntry";

import { usePagedQueryWithPending } from "../../../hooks/usePagedQueryWithPending";
import type { RemoteData } from "../../../hooks/useSubscription";

/** Far above the number of lines and corrections that one vehicle gets. */
const MAX_ENTRY_COUNT = 500;

/** A vehicle's waste entries, pending ones included, each replaced by its latest correction. */
export function useWasteEntries(vehicle: Vehicle): RemoteData<WasteEntry[]> {
  const entries = usePagedQueryWithPending(
    { collection: WASTE_ENTRIES, where: [["vehicleId", "==", vehicle.id]] },
    MAX_ENTRY_COUNT,
  );
  // A received vehicle has no entries, which is known even while the query cannot load.
  if (vehicle.state === "received") return { ...entries, data: [], error: null };
  return { ...entries, data: entries.data && getCurrentWasteEntries(entries.data) };
}
