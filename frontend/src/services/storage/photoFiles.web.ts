import type { DeviceScope } from "@bielora/core/offline/queuedCommand";
import { createStore, delMany, entries, get, set } from "idb-keyval";

import type { PhotoFile } from "./photoFile";

const store = createStore("bielora-photos", "files");
const objectUrlByName = new Map<string, string>();

function getKeyPrefix({ userId, companyId }: DeviceScope): string {
  return `v1/${userId}/${companyId}/`;
}

function describeFile(file: File): PhotoFile {
  const uri = objectUrlByName.get(file.name) ?? URL.createObjectURL(file);
  objectUrlByName.set(file.name, uri);
  return { name: file.name, uri, savedAtMs: file.lastModified };
}

export async function listPhotoFiles(scope: DeviceScope): Promise<PhotoFile[]> {
  return (await entries<string, File>(store))
    .filter(([key]) => key.startsWith(getKeyPrefix(scope)))
    .map(([, file]) => describeFile(file));
}

export async function writePhotoFile(
  scope: DeviceScope,
  name: string,
  bytes: Uint8Array,
): Promise<PhotoFile> {
  const file = new File([new Uint8Array(bytes)], name, { type: "image/jpeg" });
  await set(getKeyPrefix(scope) + name, file, store);
  return describeFile(file);
}

export async function readPhotoFile(scope: DeviceScope, name: string): Promise<Uint8Array | null> {
  const file = await get<File>(getKeyPrefix(scope) + name, store);
  return file ? new Uint8Array(await file.arrayBuffer()) : null;
}

export async function deletePhotoFiles(scope: DeviceScope, names: string[]): Promise<void> {
  const keys = names.map((name) => getKeyPrefix(scope) + name);
  await delMany(keys, store);
  for (const name of names) {
    URL.revokeObjectURL(objectUrlByName.get(name) ?? "");
    objectUrlByName.delete(name);
  }
}
