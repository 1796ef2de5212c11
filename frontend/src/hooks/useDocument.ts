import type { CollectionDefinition, CompanyRecord } from "@bielora/core/common/collection";
import { documentIdSchema } from "@bielora/core/common/validation";
import { noop } from "es-toolkit";
import { onSnapshot } from "firebase/firestore";

import { useSession } from "./useSession";
import { type RemoteData, useSubscription } from "./useSubscription";
import { getRecordReference } from "../services/firestore";

/** A live document; `data` is null if it does not exist. A null `id` loads nothing. */
export function useDocument<T extends CompanyRecord>(
  collection: CollectionDefinition<T>,
  id: string | null,
): RemoteData<T | null> {
  const { company } = useSession();
  return useSubscription<T | null>(id && `${collection.name}/${id}`, (onData, onError) => {
    // Ids come from deep links, and the SDK throws on one that is not a single path segment.
    const validId = documentIdSchema.safeParse(id).data;
    if (!validId) {
      onData(null);
      return noop;
    }
    return onSnapshot(
      getRecordReference(company.id, collection, validId),
      { includeMetadataChanges: true },
      (snapshot) => {
        if (!snapshot.metadata.fromCache) onData(snapshot.data() ?? null);
      },
      onError,
    );
  });
}
