import { isOnOffer } from "@bielora/core/channels/offer";
import { PARTS } from "@bielora/core/stock/part";
import { chunk } from "es-toolkit";
import { FieldValue } from "firebase-admin/firestore";

import { queueSyncJob } from "./queueSyncJob";
import { readSyncTargets } from "./readSyncTargets";
import type { CompanyContext } from "../../../auth/context";
import { getCollection } from "../../../db/references";

const PARTS_PER_BATCH = 100;

/**
 * Queues the listings of a vehicle's parts for the next sweep, and stamps the parts' `updatedAt`,
 * on which the API's `changedSince` filters. Idempotent.
 */
export async function syncDonorChange(context: CompanyContext, vehicleId: string): Promise<void> {
  const [targets, parts] = await Promise.all([
    readSyncTargets(context),
    getCollection(context, PARTS).where("vehicleId", "==", vehicleId).get(),
  ]);
  for (const snapshots of chunk(parts.docs, PARTS_PER_BATCH)) {
    const batch = context.firestore.batch();
    for (const snapshot of snapshots) {
      const part = snapshot.data();
      batch.update(snapshot.ref, { updatedAt: FieldValue.serverTimestamp() });
      for (const { channel, country } of targets) {
        if (!isOnOffer(part, channel, country)) continue;
        queueSyncJob(context, batch, { channel, country, part, cause: "change" });
      }
    }
    await batch.commit();
  }
}
