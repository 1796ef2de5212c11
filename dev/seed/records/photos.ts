import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import path from "node:path";

import type { CompanyContext } from "@bielora/backend/auth/context";
import { getCollection } from "@bielora/backend/db/references";
import { PHOTOS } from "@bielora/core/photos/photo";

import { PROJECT_ROOT } from "../../../scripts/paths";

/** Holds drawings named after a part type or a car, small enough to serve as both sizes. */
export const SAMPLE_PHOTO_DIRECTORY = path.join(PROJECT_ROOT, "dev/seed/drawings");

export function getSamplePhotoPath(name: string): string {
  return path.join(SAMPLE_PHOTO_DIRECTORY, `${name}.jpg`);
}

/** Stores the sample drawing `name` as a new photo and returns its id. */
export async function insertPhoto(context: CompanyContext, name = "alternator"): Promise<string> {
  const bytes = await readFile(getSamplePhotoPath(name));
  const photo = {
    id: randomUUID(),
    companyId: context.companyId,
    createdBy: context.actorId,
    checkAfter: context.getNow(),
    full: bytes,
    thumbnail: bytes,
  };
  await getCollection(context, PHOTOS).doc(photo.id).set(photo);
  return photo.id;
}
