import { selectIsOnline, useConnectivityStore } from "../store/connectivity";

export function useIsOnline(): boolean {
  return useConnectivityStore(selectIsOnline);
}
