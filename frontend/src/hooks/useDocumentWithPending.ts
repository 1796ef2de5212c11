import type { CollectionDefinition, CompanyRecord } from "@bielora/core/common/collection";

import { useDocument } from "./useDocument";
import type { RemoteData } from "./useSubscription";
import { useOfflineStore } from "../store/offlineState";

/** `useDocument` for a collection that commands write but the device does not replicate. */
export function useDocumentWithPending<T extends CompanyRecord>(
  collection: CollectionDefinition<T>,
  id: string | null,
): RemoteData<T | null> {
  const result = useDocument(collection, id);
  const overlay = useOfflineStore((state) => state.overlay);
  if (!id || !overlay.getIds(collection.name).includes(id)) return result;
  const data = overlay.applyToRecord(collection.name, id, result.data ?? null);
  return { ...result, data, error: null };
}
