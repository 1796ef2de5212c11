import { PHOTOS, type PhotoSize } from "@bielora/core/photos/photo";

import { type CompanyScope, getCollection } from "../../db/references";

/** Returns the JPEG of one size, or null if the photo does not exist. */
export async function readPhotoBytes(
  scope: CompanyScope,
  photoId: string,
  size: PhotoSize,
): Promise<Buffer | null> {
  const reference = getCollection(scope, PHOTOS).doc(photoId);
  const [snapshot] = await scope.firestore.getAll(reference, { fieldMask: [size] });
  return snapshot?.get(size) ?? null;
}
