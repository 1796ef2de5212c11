import { Camera } from "expo-camera";
import { useEffect, useState } from "react";
import { AppState } from "react-native";

import { prepareBarcodeReader } from "../services/prepareBarcodeReader";

type CameraStatus = "starting" | "ready" | "denied" | "failed";

interface CameraAccess {
  status: CameraStatus;
  retry(): void;
  reportFailure(): void;
}

async function requestCamera(): Promise<CameraStatus> {
  const { granted } = await Camera.requestCameraPermissionsAsync();
  if (!granted) return "denied";
  await prepareBarcodeReader();
  return "ready";
}

/** Requests the camera permission and loads the barcode reader. */
export function useCameraAccess(): CameraAccess {
  const [status, setStatus] = useState<CameraStatus>("starting");

  useEffect(() => {
    if (status === "starting") requestCamera().then(setStatus, () => setStatus("failed"));
  }, [status]);

  // The user may grant the permission in the system settings and come back.
  useEffect(() => {
    if (status !== "denied") return;
    const subscription = AppState.addEventListener("change", async (appState) => {
      if (appState === "active" && (await Camera.getCameraPermissionsAsync()).granted)
        setStatus("starting");
    });
    return () => subscription.remove();
  }, [status]);

  return { status, retry: () => setStatus("starting"), reportFailure: () => setStatus("failed") };
}
