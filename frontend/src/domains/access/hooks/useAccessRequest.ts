import { useEffect, useEffectEvent, useState } from "react";

import { useAsyncAction } from "../../../hooks/useAsyncAction";
import type { RemoteData } from "../../../hooks/useSubscription";

/** Loads once on mount, uncached. Unlike `useRequest`, it works without an active session. */
export function useAccessRequest<T>(load: () => Promise<T>): RemoteData<T> {
  const [data, setData] = useState<T>();
  const request = useAsyncAction(async () => setData(await load()));
  const startRequest = useEffectEvent(request.run);
  useEffect(() => void startRequest(), []);
  return { data, error: request.error, retry: request.run };
}
