import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "react-native-paper";

import { PhotoImage } from "./PhotoImage";
import type { IconName } from "../../../components/ui/icons";
import { usePalette } from "../../../theme/theme";
import { RADIUS } from "../../../theme/tokens";

interface PhotoThumbnailProps {
  photoId?: string | null;
  /** Width and height. */
  size?: number;
  /** Shown without a photo, and when the photo cannot be loaded. */
  icon?: IconName;
  contentFit?: "cover" | "contain";
}

export function PhotoThumbnail({
  photoId,
  size = 56,
  icon = "image-outline",
  contentFit = "cover",
}: PhotoThumbnailProps): ReactNode {
  const palette = usePalette();
  const placeholder = (
    <Icon source={icon} size={Math.round(size * 0.45)} color={palette.hintText} />
  );
  const frame = { width: size, height: size, backgroundColor: palette.tones.neutral.fill };
  return (
    <View aria-hidden style={[styles.thumbnail, frame]}>
      {photoId ? (
        <PhotoImage
          photoId={photoId}
          size="thumbnail"
          contentFit={contentFit}
          fallback={placeholder}
        />
      ) : (
        placeholder
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.control,
    overflow: "hidden",
  },
});
