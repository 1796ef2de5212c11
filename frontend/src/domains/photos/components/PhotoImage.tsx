import type { PhotoSize } from "@bielora/core/photos/photo";
import { Image, type ImageProps } from "expo-image";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import { useIsOnline } from "../../../hooks/useIsOnline";
import { useSession } from "../../../hooks/useSession";
import { getPhotoUri, usePhotoFileStore } from "../../../store/photos";

interface PhotoImageProps extends Pick<ImageProps, "contentFit" | "onLoad"> {
  photoId: string;
  size: PhotoSize;
  /** Omit it when the surrounding control carries the name. */
  label?: string;
  /** Shown when the photo cannot be loaded. */
  fallback: ReactNode;
}

/** Fills its parent. */
export function PhotoImage({
  photoId,
  size,
  label = "",
  fallback,
  ...imageProps
}: PhotoImageProps): ReactNode {
  const { company } = useSession();
  const uri = usePhotoFileStore(() => getPhotoUri(company.id, photoId, size));
  // The key includes the connection state, so that a failed image loads again on reconnect.
  const loadKey = `${uri}/${useIsOnline()}`;
  const [failedLoadKey, setFailedLoadKey] = useState<string>();
  if (failedLoadKey === loadKey) return fallback;
  return (
    <Image
      {...imageProps}
      source={{ uri }}
      recyclingKey={photoId}
      accessibilityLabel={label}
      onError={() => setFailedLoadKey(loadKey)}
      style={StyleSheet.absoluteFill}
    />
  );
}
