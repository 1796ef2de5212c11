import { getCollectionPath } from "@bielora/core/common/collection";
import { PHOTOS } from "@bielora/core/photos/photo";
import { PARTS } from "@bielora/core/stock/part";
import { STOREFRONTS } from "@bielora/core/storefront/storefront";
import { VEHICLES } from "@bielora/core/vehicles/vehicle";
import { addDays } from "date-fns/addDays";
import { chunk, groupBy } from "es-toolkit";

import { type CompanyScope, getCollection } from "../../db/references";
import type { Dependencies } from "../../dependencies";

/** Every collection whose records have a `photos` field. */
const REFERRING_COLLECTIONS = [PARTS, VEHICLES, STOREFRONTS];

/** A photo is uploaded before the record that refers to it is saved. */
const GRACE_PERIOD_DAYS = 7;
const RECHECK_INTERVAL_DAYS = 60;
const MAX_PHOTOS_PER_RUN = 5000;

/** Firestore's limit for `array-contains-any`. */
const MAX_IDS_PER_QUERY = 30;

async function findReferencedIds(scope: CompanyScope, photoIds: string[]): Promise<Set<string>> {
  const snapshots = await Promise.all(
    REFERRING_COLLECTIONS.map((collection) =>
      scope.firestore
        .collection(getCollectionPath(scope.companyId, collection))
        .where("photos", "array-contains-any", photoIds)
        .select("photos", "status")
        .get(),
    ),
  );
  const records = snapshots.flatMap((snapshot) => snapshot.docs.map((document) => document.data()));
  return new Set(
    records.filter(({ status }) => status !== "deleted").flatMap(({ photos }) => photos),
  );
}

async function sweepPhotoBatch(scope: CompanyScope, photoIds: string[], now: Date): Promise<void> {
  const referencedIds = await findReferencedIds(scope, photoIds);
  const checkAfter = addDays(now, RECHECK_INTERVAL_DAYS);
  const batch = scope.firestore.batch();
  for (const photoId of photoIds) {
    const reference = getCollection(scope, PHOTOS).doc(photoId);
    if (referencedIds.has(photoId)) batch.update(reference, { checkAfter });
    else batch.delete(reference);
  }
  await batch.commit();
}

/** Deletes the due photos that no record refers to, and schedules the others for a later check. */
export async function sweepOrphanedPhotos({ firestore, getNow }: Dependencies): Promise<void> {
  const now = getNow();
  const duePhotos = await firestore
    .collectionGroup(PHOTOS.name)
    .where("checkAfter", "<=", addDays(now, -GRACE_PERIOD_DAYS))
    .select("companyId")
    .limit(MAX_PHOTOS_PER_RUN)
    .get();
  const photosByCompany = groupBy(duePhotos.docs, (photo): string => photo.get("companyId"));
  for (const [companyId, photos] of Object.entries(photosByCompany)) {
    const photoIds = photos.map((photo) => photo.id);
    for (const batchIds of chunk(photoIds, MAX_IDS_PER_QUERY)) {
      await sweepPhotoBatch({ firestore, companyId }, batchIds, now);
    }
  }
}
