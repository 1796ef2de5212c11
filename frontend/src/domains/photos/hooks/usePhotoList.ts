import { DomainError } from "@bielora/core/common/errors";
import { without } from "es-toolkit";
import { useEffect, useRef } from "react";

import { useSession } from "../../../hooks/useSession";
import { getPhotoUri, saveLocalPhoto } from "../../../store/photos";
import { encodePhoto, type PhotoEdit, type PhotoSource } from "../services/encodePhoto";

interface PhotoList {
  addPhotos(sources: PhotoSource[]): Promise<void>;
  /** A photo is immutable, so an edit replaces it with a new one. */
  editPhoto(photoId: string, edit: PhotoEdit): Promise<void>;
  movePhoto(photoId: string, targetIndex: number): void;
  removePhoto(photoId: string): void;
}

/** The operations on a form's list of photo ids. */
export function usePhotoList(
  photoIds: string[],
  { maxCount, isLogo }: { maxCount: number; isLogo: boolean },
  onChange: (photoIds: string[]) => void,
): PhotoList {
  const { company } = useSession();
  // Encoding is asynchronous, and the user can reorder or remove photos meanwhile.
  const latestIds = useRef(photoIds);
  useEffect(() => {
    latestIds.current = photoIds;
  }, [photoIds]);
  // A photo picked in this form is cropped from its original, which has more detail.
  const originalById = useRef(new Map<string, PhotoSource>());

  function setIds(ids: string[]): void {
    latestIds.current = ids;
    onChange(ids);
  }

  return {
    async addPhotos(sources) {
      for (const source of sources) {
        if (latestIds.current.length >= maxCount) {
          throw new DomainError("too-many-photos", { maximum: maxCount });
        }
        const photoId = await saveLocalPhoto(await encodePhoto(source, {}, isLogo));
        originalById.current.set(photoId, source);
        setIds([...latestIds.current, photoId]);
      }
    },
    async editPhoto(photoId, edit) {
      const source = originalById.current.get(photoId) ?? {
        uri: getPhotoUri(company.id, photoId, "full"),
      };
      const editedId = await saveLocalPhoto(await encodePhoto(source, edit, isLogo));
      setIds(latestIds.current.map((id) => (id === photoId ? editedId : id)));
    },
    movePhoto(photoId, targetIndex) {
      const ids = without(latestIds.current, photoId);
      ids.splice(targetIndex, 0, photoId);
      setIds(ids);
    },
    removePhoto: (photoId) => setIds(without(latestIds.current, photoId)),
  };
}
