import { DomainError } from "@bielora/core/common/errors";
import {
  type DeviceScope,
  getCommandPhotoIds,
  type QueuedCommand,
} from "@bielora/core/offline/queuedCommand";
import { getPhotoUrl, type PhotoSize } from "@bielora/core/photos/photo";
import { millisecondsInDay } from "date-fns/constants";
import { partition } from "es-toolkit";
import { randomUUID } from "expo-crypto";
import { create } from "zustand";

import { requireActiveSession } from "./session";
import { getPhotoFileName, getPhotoFileNames } from "../services/offline/localPhotos";
import { getServices } from "../services/services";
import type { PhotoFile } from "../services/storage/photoFile";
import { deletePhotoFiles, listPhotoFiles, writePhotoFile } from "../services/storage/photoFiles";

/** The URIs of the photo files on this device, by file name. */
export const usePhotoFileStore = create<Record<string, string | undefined>>(() => ({}));

/** The photo's local file until it is uploaded, and its public URL afterwards. */
export function getPhotoUri(companyId: string, photoId: string, size: PhotoSize): string {
  const localUri = usePhotoFileStore.getState()[getPhotoFileName(photoId, size)];
  return localUri ?? getPhotoUrl(getServices().functionsUrl, companyId, photoId, size);
}

function publishFiles(files: PhotoFile[]): void {
  usePhotoFileStore.setState(Object.fromEntries(files.map(({ name, uri }) => [name, uri])));
}

/** Stores a new photo on the device and returns its id. The command that uses it uploads it. */
export async function saveLocalPhoto(jpegs: Record<PhotoSize, Uint8Array>): Promise<string> {
  const { userId, company } = requireActiveSession();
  const scope = { userId, companyId: company.id };
  const photoId = randomUUID();
  try {
    publishFiles([
      await writePhotoFile(scope, getPhotoFileName(photoId, "full"), jpegs.full),
      await writePhotoFile(scope, getPhotoFileName(photoId, "thumbnail"), jpegs.thumbnail),
    ]);
  } catch {
    throw new DomainError("storage-full");
  }
  return photoId;
}

/** Deletes the files of photos that the server now holds and a record refers to. */
export async function releaseLocalPhotos(scope: DeviceScope, photoIds: string[]): Promise<void> {
  const uriByName = usePhotoFileStore.getState();
  const names = photoIds.flatMap(getPhotoFileNames).filter((name) => uriByName[name]);
  if (names.length === 0) return;
  usePhotoFileStore.setState(Object.fromEntries(names.map((name) => [name, undefined])));
  await deletePhotoFiles(scope, names);
}

/**
 * Publishes the stored files, and deletes those of abandoned forms and discarded commands. Recent
 * files stay, because a form may still be open.
 */
export async function loadLocalPhotos(
  scope: DeviceScope,
  commands: readonly QueuedCommand[],
): Promise<void> {
  const queuedNames = new Set(commands.flatMap(getCommandPhotoIds).flatMap(getPhotoFileNames));
  const minSavedAtMs = Date.now() - 7 * millisecondsInDay;
  const [retained, abandoned] = partition(
    await listPhotoFiles(scope),
    (file) => queuedNames.has(file.name) || file.savedAtMs > minSavedAtMs,
  );
  publishFiles(retained);
  await deletePhotoFiles(
    scope,
    abandoned.map((file) => file.name),
  );
}
