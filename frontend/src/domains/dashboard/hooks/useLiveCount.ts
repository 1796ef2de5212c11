import type { CompanyRecord } from "@bielora/core/common/collection";
import type { QuerySpec } from "@bielora/core/common/query";

import { usePagedQuery } from "../../../hooks/usePagedQuery";
import { useQueryCount } from "../../../hooks/useQueryCount";
import type { RemoteData } from "../../../hooks/useSubscription";

/** Firestore cannot listen to a count, so this recounts when the last updated record changes. */
export function useLiveCount<T extends CompanyRecord & { updatedAt: Date }>(
  spec: QuerySpec<T>,
): RemoteData<number> {
  const lastUpdated = usePagedQuery<T>(
    { collection: spec.collection, orderBy: ["updatedAt", "desc"] },
    1,
  );
  return useQueryCount(spec, lastUpdated.data?.[0]?.updatedAt.getTime());
}
