import { noop } from "es-toolkit";
import { useIsFocused } from "expo-router";

import { useIsOnline } from "./useIsOnline";
import { type RemoteData, useSubscription } from "./useSubscription";

/**
 * Loads data that has no live listener, such as a count or a callable's result. It reloads when the
 * screen regains focus, the connection returns or `revision` changes. `key` identifies the request.
 */
export function useRequest<T>(
  key: string | null,
  load: () => Promise<T>,
  revision: string | number = 0,
): RemoteData<T> {
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const shouldLoad = isFocused && isOnline;
  return useSubscription<T>(
    key && `request/${key}`,
    (onData, onError) => {
      if (shouldLoad) load().then(onData, onError);
      return noop;
    },
    `${shouldLoad}/${revision}`,
  );
}
