import { readdir } from "node:fs/promises";
import path from "node:path";

import { getCollection } from "@bielora/backend/db/references";
import { PARTS } from "@bielora/core/stock/part";
import { VEHICLES } from "@bielora/core/vehicles/vehicle";
import { type DocumentReference, FieldValue } from "firebase-admin/firestore";

import type { DemoYard } from "./demoYard";
import { insertPhoto, SAMPLE_PHOTO_DIRECTORY } from "./records/photos";

/** Gives each part the drawing of its type, and each vehicle that of its colour, where one exists. */
export async function seedPhotos(yard: DemoYard): Promise<void> {
  const photoIdByName = new Map<string | null, string>();
  for (const fileName of await readdir(SAMPLE_PHOTO_DIRECTORY)) {
    const { name } = path.parse(fileName);
    photoIdByName.set(name, await insertPhoto(yard, name));
  }

  const batch = yard.firestore.batch();
  function attachPhoto(reference: DocumentReference, name: string | null): void {
    const photoId = photoIdByName.get(name);
    if (!photoId) return;
    batch.update(reference, { photos: [photoId], updatedAt: FieldValue.serverTimestamp() });
  }
  for (const part of (await getCollection(yard, PARTS).get()).docs) {
    attachPhoto(part.ref, part.data().partType);
  }
  for (const vehicle of (await getCollection(yard, VEHICLES).get()).docs) {
    attachPhoto(vehicle.ref, `car-${vehicle.data().colour.toLowerCase() || "silver"}`);
  }
  await batch.commit();
}
