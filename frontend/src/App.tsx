import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { useFonts } from "expo-font";
import { ExpoRoot } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { type ReactNode, useEffect } from "react";

import { registerServices, type Services } from "./services/services";
import { startConnectivityMonitor } from "./store/connectivity";
import { useSessionStore } from "./store/session";
import { startSessionSync } from "./store/sessionSync";

void SplashScreen.preventAutoHideAsync();

const routes = require.context("../app");

const FONTS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  ...MaterialCommunityIcons.font,
};

export function App({ services }: { services: Services }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isSessionLoading = useSessionStore((session) => session.status === "loading");
  // The router mounts only once the session is known, so that a deep link is not redirected early.
  const isReady = (areFontsLoaded || fontError !== null) && !isSessionLoading;

  useEffect(() => {
    registerServices(services);
    const stopConnectivityMonitor = startConnectivityMonitor();
    const stopSessionSync = startSessionSync();
    return () => {
      stopSessionSync();
      stopConnectivityMonitor();
    };
  }, [services]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady ? <ExpoRoot context={routes} /> : null;
}
