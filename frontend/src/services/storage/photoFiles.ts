import type { DeviceScope } from "@bielora/core/offline/queuedCommand";
import { Directory, File, Paths } from "expo-file-system";

import type { PhotoFile } from "./photoFile";

// The document directory, because the system may empty the cache directory.
function getDirectory({ userId, companyId }: DeviceScope): Directory {
  return new Directory(Paths.document, "photos", "v1", userId, companyId);
}

function describeFile(file: File): PhotoFile {
  return { name: file.name, uri: file.uri, savedAtMs: file.lastModified ?? Date.now() };
}

export async function listPhotoFiles(scope: DeviceScope): Promise<PhotoFile[]> {
  const directory = getDirectory(scope);
  const entries = directory.exists ? directory.list() : [];
  return entries.filter((entry) => entry instanceof File).map(describeFile);
}

export async function writePhotoFile(
  scope: DeviceScope,
  name: string,
  bytes: Uint8Array,
): Promise<PhotoFile> {
  const file = new File(getDirectory(scope), name);
  file.create({ intermediates: true });
  file.write(bytes);
  return describeFile(file);
}

export async function readPhotoFile(scope: DeviceScope, name: string): Promise<Uint8Array | null> {
  const file = new File(getDirectory(scope), name);
  return file.exists ? file.bytes() : null;
}

export async function deletePhotoFiles(scope: DeviceScope, names: string[]): Promise<void> {
  for (const name of names) {
    const file = new File(getDirectory(scope), name);
    if (file.exists) file.delete();
  }
}
