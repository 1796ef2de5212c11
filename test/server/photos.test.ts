import { getCollection } from "@bielora/backend/db/references";
import { sweepOrphanedPhotos } from "@bielora/backend/domains/photos/sweepOrphanedPhotos";
import { PHOTOS } from "@bielora/core/photos/photo";
import { PARTS } from "@bielora/core/stock/part";
import { STOREFRONTS } from "@bielora/core/storefront/storefront";
import { addDays } from "date-fns/addDays";
import { expect, test } from "vitest";

import { insertPart } from "../../dev/seed/records/parts";
import { insertPhoto } from "../../dev/seed/records/photos";
import { insertVehicle } from "../../dev/seed/records/vehicles";
import { createTestCompany } from "../support/backend";

const UPLOAD_TIME = new Date("2020-01-01");

const yard = await createTestCompany({ dependencies: { getNow: () => UPLOAD_TIME } });

function sweepOnDay(dayCount: number): Promise<void> {
  return sweepOrphanedPhotos({ ...yard, getNow: () => addDays(UPLOAD_TIME, dayCount) });
}

async function isStored(photoId: string): Promise<boolean> {
  return (await getCollection(yard, PHOTOS).doc(photoId).get()).exists;
}

test("an unused photo is deleted only after its grace period", async () => {
  const photoId = await insertPhoto(yard);

  await sweepOnDay(6);
  expect(await isStored(photoId)).toBe(true);
  await sweepOnDay(8);
  expect(await isStored(photoId)).toBe(false);
});

test.each<[string, (photos: string[]) => Promise<unknown>]>([
  ["an archived part", (photos) => insertPart(yard, { photos, status: "archived" })],
  ["a vehicle", (photos) => insertVehicle(yard, { photos })],
  [
    "the store",
    (photos) => getCollection(yard, STOREFRONTS).doc("store").set({ photos }, { merge: true }),
  ],
])("a photo of %s is kept", async (_name, insertRecord) => {
  const photoId = await insertPhoto(yard);
  await insertRecord([photoId]);

  await sweepOnDay(8);

  expect(await isStored(photoId)).toBe(true);
});

test.each([{ photos: [] }, { status: "deleted" as const }])(
  "a kept photo is deleted by a later sweep once its part has %o",
  async (changes) => {
    const photoId = await insertPhoto(yard);
    const part = await insertPart(yard, { photos: [photoId] });
    await sweepOnDay(8);
    await getCollection(yard, PARTS).doc(part.id).update(changes);

    await sweepOnDay(80);

    expect(await isStored(photoId)).toBe(false);
  },
);
