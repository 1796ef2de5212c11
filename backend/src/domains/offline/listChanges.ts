import { DomainError } from "@bielora/core/common/errors";
import type { ChangesPage, ChangesRequest } from "@bielora/core/offline/contract";
import { getReplicatedCollectionNames } from "@bielora/core/offline/replicatedCollections";

import { buildChangesQuery, readChangesPage } from "./readChanges";
import type { MemberContext } from "../../auth/context";

/** Returns one page of a replicated collection's records that were updated after `sinceMs`. */
export async function listChanges(
  context: MemberContext,
  request: ChangesRequest,
): Promise<ChangesPage> {
  if (!getReplicatedCollectionNames(context.role).includes(request.collectionName)) {
    throw new DomainError("permission-denied");
  }
  const [page, count] = await Promise.all([
    readChangesPage(context, request),
    request.pageToken ? null : buildChangesQuery(context, request).count().get(),
  ]);
  return { ...page, totalCount: count?.data().count ?? null };
}
