import { PUBLIC_VEHICLE_FIELDS } from "@bielora/core/channels/publicPart";
import { onDocumentUpdated } from "firebase-functions/firestore";

import { createSystemContext } from "../../auth/systemContext";
import type { DependenciesProvider } from "../../dependencies";
import { syncDonorChange } from "../../domains/channels/sync/syncDonorChange";

export function createDonorTrigger(getDependencies: DependenciesProvider): unknown {
  return onDocumentUpdated(
    { document: "companies/{companyId}/vehicles/{vehicleId}", retry: true },
    async ({ data, params: { companyId, vehicleId } }) => {
      const hasPublicChange = PUBLIC_VEHICLE_FIELDS.some(
        (field) => data?.before.get(field) !== data?.after.get(field),
      );
      if (!hasPublicChange) return;
      await syncDonorChange(createSystemContext(getDependencies(), companyId), vehicleId);
    },
  );
}
