import { Platform } from "react-native";

/** Registers the worker that `npm run build` generates, so that a browser loads the app offline. */
export function registerServiceWorker(): void {
  if (Platform.OS !== "web") return;
  // `serviceWorker` is undefined without HTTPS and in some private windows.
  navigator.serviceWorker
    ?.register("/sw.js")
    .catch((error) => console.warn("Could not register /sw.js:", error));
}

/** Web only. A plain reload is answered from the worker's cache until its update has installed. */
export async function reloadLatestRelease(): Promise<void> {
  const registration = await navigator.serviceWorker?.getRegistration();
  await registration?.unregister();
  window.location.reload();
}
