import type { CompanyRecord } from "@bielora/core/common/collection";
import type { QuerySpec } from "@bielora/core/common/query";
import { getCountFromServer } from "firebase/firestore";

import { useRequest } from "./useRequest";
import { useSession } from "./useSession";
import type { RemoteData } from "./useSubscription";
import { buildQuery } from "../services/firestore";

/** Counts on the server without reading the documents. See `useRequest` for `revision`. */
export function useQueryCount<T extends CompanyRecord>(
  spec: QuerySpec<T>,
  revision?: string | number,
): RemoteData<number> {
  const { company } = useSession();
  return useRequest(
    `count/${JSON.stringify(spec)}`,
    async () => (await getCountFromServer(buildQuery(company.id, spec))).data().count,
    revision,
  );
}
