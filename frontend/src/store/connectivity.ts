import NetInfo from "@react-native-community/netinfo";
import { disableNetwork, enableNetwork } from "firebase/firestore";
import { AppState, type AppStateStatus } from "react-native";
import { create } from "zustand";

import { getServices } from "../services/services";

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

/** On React Native, Firestore has no network monitor and waits up to 60 s before it reconnects. */
async function reconnectFirestore(): Promise<void> {
  const { firestore } = getServices();
  await disableNetwork(firestore);
  await enableNetwork(firestore);
}

/** A suspended iOS app receives no network events, and the system closes its connections. */
function handleAppStateChange(appState: AppStateStatus): void {
  if (appState !== "active") return;
  void NetInfo.refresh();
  if (!useConnectivityStore.getState().isServerReachable) void reconnectFirestore();
}

export function startConnectivityMonitor(): () => void {
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribeFromNetwork = NetInfo.addEventListener(({ isConnected }) => {
    const hasNetwork = isConnected !== false;
    if (hasNetwork && !useConnectivityStore.getState().hasNetwork) void reconnectFirestore();
    useConnectivityStore.setState({ hasNetwork });
  });
  const appStateSubscription = AppState.addEventListener("change", handleAppStateChange);
  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
}
