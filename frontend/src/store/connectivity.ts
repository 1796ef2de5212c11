import NetInfo from "@react-native-community/netinfo";
import { create } from "zustand";

interface ConnectivityState {
  hasNetwork: boolean;
  /** Reported by the session's Firestore listener, so no third-party host is probed. */
  isServerReachable: boolean;
}

export const useConnectivityStore = create<ConnectivityState>(() => ({
  hasNetwork: true,
  isServerReachable: true,
}));

export function selectIsOnline(state: ConnectivityState): boolean {
  return state.hasNetwork && state.isServerReachable;
}

export function startConnectivityMonitor(): () => void {
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) =>
    useConnectivityStore.setState({ hasNetwork: isConnected !== false }),
  );
}
