import { getFunctionsUrl } from "@bielora/core/common/region";
import { parseSettings } from "@bielora/core/common/settings";
import { registerRootComponent } from "expo";
import { Platform } from "react-native";
import { z } from "zod";

import { App } from "./src/App";
import { StartupError } from "./src/components/feedback/StartupError";
import { createServices } from "./src/services/createServices";

const settingsSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: z.string().min(1),
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: z.string().min(1),
});

/** Registers the worker that `npm run build` generates, so that a browser loads the app offline. */
function registerServiceWorker(): void {
  // `serviceWorker` is undefined without HTTPS and in some private windows.
  navigator.serviceWorker
    ?.register("/sw.js")
    .catch((error) => console.warn("Could not register /sw.js:", error));
}

try {
  // Expo inlines only literal `process.env.EXPO_PUBLIC_…` expressions.
  const settings = parseSettings(settingsSchema, {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  });
  const projectId = settings.EXPO_PUBLIC_FIREBASE_PROJECT_ID;
  const services = createServices(
    { apiKey: settings.EXPO_PUBLIC_FIREBASE_API_KEY, projectId },
    getFunctionsUrl(projectId),
  );
  registerRootComponent(() => <App services={services} />);
  if (Platform.OS === "web") registerServiceWorker();
} catch (error) {
  registerRootComponent(() => <StartupError message={(error as Error).message} />);
}
