import type { ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import { PhotoThumbnail } from "./PhotoThumbnail";
import { SPACING } from "../../../theme/tokens";

interface PhotoTileProps {
  photoId: string;
  size: number;
  /** Accessible name. */
  label: string;
  badge?: ReactNode;
  onPress(): void;
}

export function PhotoTile({ photoId, size, label, badge, onPress }: PhotoTileProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <PhotoThumbnail photoId={photoId} size={size} contentFit="contain" />
      {badge ? <View style={styles.badge}>{badge}</View> : null}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  badge: { position: "absolute", left: SPACING.xs, right: SPACING.xs, bottom: SPACING.xs },
});
