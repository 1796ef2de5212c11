import { Image } from "expo-image";

import { cacheBackend } from "./cacheBackend";
import { resetSnapshotIndex } from "./snapshotCache";

/** Removes the replicas, snapshots and downloaded photos. Unsent commands and photos stay. */
export async function clearCache(): Promise<void> {
  resetSnapshotIndex();
  await cacheBackend.removeKeys(await cacheBackend.getKeys());
  await Image.clearDiskCache();
}
