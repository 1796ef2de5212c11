import { DomainError } from "@bielora/core/common/errors";
import { Camera } from "expo-camera";
import { launchCameraAsync, launchImageLibraryAsync } from "expo-image-picker";

import type { PhotoSource } from "./encodePhoto";

/** Resolves to no image when the user cancels. Rejects with `camera-denied` without permission. */
export async function captureImage(): Promise<PhotoSource[]> {
  // expo-image-picker asks for the same permission, but in a browser it always reports "granted".
  const permission = await Camera.requestCameraPermissionsAsync();
  if (!permission.granted) throw new DomainError("camera-denied");
  return (await launchCameraAsync({ mediaTypes: "images" })).assets ?? [];
}

/** The system's photo picker hands over only the chosen images, so it needs no permission. */
export async function selectImages(selectionLimit: number): Promise<PhotoSource[]> {
  try {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: "images",
      allowsMultipleSelection: selectionLimit > 1,
      selectionLimit,
    });
    return assets ?? [];
  } catch {
    throw new DomainError("photo-unreadable");
  }
}
