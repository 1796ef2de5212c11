import { getCollectionPath } from "@bielora/core/common/collection";
import type { DeviceScope } from "@bielora/core/offline/queuedCommand";
import { PHOTOS, type PhotoSize } from "@bielora/core/photos/photo";
import { Bytes, doc, runTransaction, serverTimestamp } from "firebase/firestore";

import { getServices } from "../services";
import { readPhotoFile } from "../storage/photoFiles";

export function getPhotoFileName(photoId: string, size: PhotoSize): string {
  return `${photoId}.${size}.jpg`;
}

export function getPhotoFileNames(photoId: string): string[] {
  return [getPhotoFileName(photoId, "full"), getPhotoFileName(photoId, "thumbnail")];
}

async function uploadPhoto(scope: DeviceScope, photoId: string): Promise<void> {
  const full = await readPhotoFile(scope, getPhotoFileName(photoId, "full"));
  const thumbnail = await readPhotoFile(scope, getPhotoFileName(photoId, "thumbnail"));
  if (!full || !thumbnail) return;

  const { firestore } = getServices();
  const reference = doc(firestore, getCollectionPath(scope.companyId, PHOTOS), photoId);
  await runTransaction(firestore, async (transaction) => {
    if ((await transaction.get(reference)).exists()) return;
    transaction.set(reference, {
      companyId: scope.companyId,
      createdBy: scope.userId,
      checkAfter: serverTimestamp(),
      full: Bytes.fromUint8Array(full),
      thumbnail: Bytes.fromUint8Array(thumbnail),
    });
  });
}

/** Uploads those of `photoIds` that have files on this device. Safe to repeat. */
export async function uploadPhotos(scope: DeviceScope, photoIds: string[]): Promise<void> {
  // One at a time, so that each request completes within the SDK's timeout on a weak signal.
  for (const photoId of photoIds) await uploadPhoto(scope, photoId);
}
