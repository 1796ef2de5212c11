import { z } from "zod";

import { type CompanyRecord, defineCollection } from "../common/collection";

export const MAX_PHOTOS_PER_RECORD = 24;

/** `maxEdge` is in pixels. The security rules repeat `maxBytes`. */
export const PHOTO_SIZES = {
  full: { maxEdge: 1280, maxBytes: 300_000 },
  thumbnail: { maxEdge: 320, maxBytes: 40_000 },
};
export type PhotoSize = keyof typeof PHOTO_SIZES;

/** The app generates random UUIDs, which make a photo's public URL unguessable. */
const photoIdSchema = z.string().regex(/^[A-Za-z0-9-]{1,64}$/);

/** The first id is the cover. */
export const photoIdsSchema = z.array(photoIdSchema).max(MAX_PHOTOS_PER_RECORD);

/** The document also holds one field of JPEG bytes per `PhotoSize`. */
export interface Photo extends CompanyRecord {
  createdBy: string;
  /** The orphan sweep checks the photo once its grace period has passed since this time. */
  checkAfter: Date;
}

export const PHOTOS = defineCollection<Photo>("photos");

export function getPhotoUrl(
  functionsUrl: string,
  companyId: string,
  photoId: string,
  size: PhotoSize = "full",
): string {
  return `${functionsUrl}/photo/${companyId}/${size}/${photoId}.jpg`;
}
