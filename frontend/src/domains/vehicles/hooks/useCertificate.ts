import { type Certificate, CERTIFICATES } from "@bielora/core/vehicles/certificate";
import type { Vehicle } from "@bielora/core/vehicles/vehicle";
import { maxBy } from "es-toolkit";

import { usePagedQuery } from "../../../hooks/usePagedQuery";
import type { RemoteData } from "../../../hooks/useSubscription";

/** The certificate of destruction that is in force for a vehicle. */
export function useCertificate(vehicle: Vehicle): RemoteData<{ certificate: Certificate | null }> {
  const revisions = usePagedQuery({
    collection: CERTIFICATES,
    where: [["vehicleId", "==", vehicle.id]],
  });
  const certificate = maxBy(revisions.data ?? [], ({ revision }) => revision) ?? null;
  // The vehicle itself shows that there is none, even while the query cannot load.
  if (!vehicle.certificateDate) return { ...revisions, data: { certificate }, error: null };
  return { ...revisions, data: revisions.data && { certificate } };
}
