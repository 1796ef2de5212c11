import { App } from "@bielora/frontend/src/App";
import { createServices } from "@bielora/frontend/src/services/createServices";
import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { connectAuthEmulator } from "firebase/auth";
import { connectFirestoreEmulator } from "firebase/firestore";
import { connectFunctionsEmulator } from "firebase/functions";
import { Platform } from "react-native";

import { getEndpoints, getPorts, LOOPBACK_HOST, PROJECT_ID } from "./endpoints";

// The emulators run on the machine that serves this bundle, on the ports after its own.
const bundleUrl = new URL(
  Platform.OS === "web" ? window.location.href : `http://${Constants.expoConfig?.hostUri}`,
);
const host = bundleUrl.hostname === "localhost" ? LOOPBACK_HOST : bundleUrl.hostname;
const basePort = Number(bundleUrl.port);
const ports = getPorts(basePort);
const endpoints = getEndpoints(basePort, host);

const services = createServices({ apiKey: "local", projectId: PROJECT_ID }, endpoints.functionsUrl);
connectAuthEmulator(services.auth, endpoints.authUrl, { disableWarnings: true });
connectFirestoreEmulator(services.firestore, host, ports.firestore);
connectFunctionsEmulator(services.functions, host, ports.functions);

registerRootComponent(() => <App services={services} />);
