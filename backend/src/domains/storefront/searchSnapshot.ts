import { promisify } from "node:util";
import { gunzip, gzip } from "node:zlib";

import {
  CHANNEL_PART_FIELDS,
  PUBLIC_VEHICLE_FIELDS,
  type PublicVehicle,
} from "@bielora/core/channels/publicPart";
import { type CompanyRecord, defineCollection } from "@bielora/core/common/collection";
import type { StorePart } from "@bielora/core/storefront/storeSearch";
import { groupBy, maxBy, range, sortBy } from "es-toolkit";

import { type CompanyScope, getCollection } from "../../db/references";

/** The store's searchable records, complete up to the `updatedAt` time `cursorMs`. */
interface SearchSnapshot {
  cursorMs: number;
  parts: StorePart[];
  vehicles: [vehicleId: string, vehicle: PublicVehicle][];
}

/** A slice of one gzipped snapshot. Its id is `${cursorMs}-${index}`. */
interface SnapshotChunk extends CompanyRecord {
  cursorMs: number;
  index: number;
  chunkCount: number;
  format: string;
  bytes: Uint8Array;
}

const SNAPSHOT_CHUNKS = defineCollection<SnapshotChunk>("storeSearchChunks");

/** Under Firestore's limit of 1 MiB per document. */
const CHUNK_BYTE_COUNT = 900_000;

/** A release that changes the public fields discards the stored snapshots. */
const FORMAT = [...CHANNEL_PART_FIELDS, ...PUBLIC_VEHICLE_FIELDS].join();

/** Returns the newest complete snapshot. Another instance may be halfway through writing a newer one. */
export async function readSearchSnapshot(scope: CompanyScope): Promise<SearchSnapshot | null> {
  const { docs } = await getCollection(scope, SNAPSHOT_CHUNKS).get();
  const chunks = docs.map((document) => document.data()).filter(({ format }) => format === FORMAT);
  const completeSets = Object.values(groupBy(chunks, (chunk) => chunk.cursorMs)).filter(
    (set) => set.length === set[0]?.chunkCount,
  );
  const newestSet = maxBy(completeSets, (set) => set[0]?.cursorMs ?? 0);
  if (!newestSet) return null;
  const bytes = Buffer.concat(sortBy(newestSet, ["index"]).map((chunk) => chunk.bytes));
  return JSON.parse((await promisify(gunzip)(bytes)).toString());
}

/** Writes `snapshot`, then deletes the older ones. */
export async function writeSearchSnapshot(
  scope: CompanyScope,
  snapshot: SearchSnapshot,
): Promise<void> {
  const { cursorMs } = snapshot;
  const chunks = getCollection(scope, SNAPSHOT_CHUNKS);
  const bytes = await promisify(gzip)(JSON.stringify(snapshot));
  const chunkCount = Math.ceil(bytes.length / CHUNK_BYTE_COUNT);
  await Promise.all(
    range(chunkCount).map((index) => {
      const id = `${cursorMs}-${index}`;
      return chunks.doc(id).set({
        id,
        companyId: scope.companyId,
        cursorMs,
        index,
        chunkCount,
        format: FORMAT,
        bytes: bytes.subarray(index * CHUNK_BYTE_COUNT, (index + 1) * CHUNK_BYTE_COUNT),
      });
    }),
  );
  const olderChunks = await chunks.where("cursorMs", "<", cursorMs).select().get();
  await Promise.all(olderChunks.docs.map((document) => document.ref.delete()));
}
