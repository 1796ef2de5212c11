import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";

import { LargePhoto } from "./LargePhoto";
import { PhotoTile } from "./PhotoTile";
import { PhotoViewer } from "./PhotoViewer";
import { Row } from "../../../components/layout/Row";
import { usePalette } from "../../../theme/theme";
import { RADIUS, SPACING } from "../../../theme/tokens";

const MAX_COVER_HEIGHT = 360;
const TILE_SIZE = 64;

/** The cover above the other photos; each opens the viewer. Renders nothing without photos. */
export function PhotoGallery({ photoIds }: { photoIds: readonly string[] }): ReactNode {
  const { t } = useTranslation();
  const backgroundColor = usePalette().tones.neutral.fill;
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  const [coverId, ...otherIds] = photoIds;
  if (!coverId) return null;
  return (
    <View style={styles.gallery}>
      <Pressable
        role="button"
        aria-label={t("photos.view", { number: 1 })}
        onPress={() => setViewedIndex(0)}
        style={({ pressed }) => pressed && styles.pressed}
      >
        <LargePhoto photoId={coverId} style={[styles.cover, { backgroundColor }]} />
      </Pressable>
      {otherIds.length > 0 && (
        <Row>
          {otherIds.map((photoId, index) => (
            <PhotoTile
              key={photoId}
              photoId={photoId}
              size={TILE_SIZE}
              label={t("photos.view", { number: index + 2 })}
              onPress={() => setViewedIndex(index + 1)}
            />
          ))}
        </Row>
      )}
      {viewedIndex !== null && (
        <PhotoViewer
          photoIds={photoIds}
          initialIndex={viewedIndex}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  gallery: { gap: SPACING.sm },
  cover: {
    width: "100%",
    aspectRatio: 4 / 3,
    maxHeight: MAX_COVER_HEIGHT,
    borderRadius: RADIUS.control,
    overflow: "hidden",
  },
  pressed: { opacity: 0.7 },
});
