import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, useWindowDimensions, View } from "react-native";
import { ThemeProvider } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { LargePhoto } from "./LargePhoto";
import { AppModal } from "../../../components/feedback/AppModal";
import { AppText } from "../../../components/ui/AppText";
import { IconButton } from "../../../components/ui/IconButton";
import { DARK_THEME } from "../../../theme/theme";
import { DARK_PALETTE, SPACING } from "../../../theme/tokens";

const TOOLBAR_HEIGHT = 64;

interface PhotoViewerProps {
  photoIds: readonly string[];
  initialIndex: number;
  onClose(): void;
}

/** Full-screen photos, changed by swiping or by the arrows. Mount it to open it. */
export function PhotoViewer({ photoIds, initialIndex, onClose }: PhotoViewerProps): ReactNode {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const photoHeight = height - insets.top - insets.bottom - 2 * TOOLBAR_HEIGHT;
  const listRef = useRef<FlatList<string>>(null);
  const [index, setIndex] = useState(initialIndex);
  const getLabel = (photoIndex: number): string =>
    t("photos.position", { number: photoIndex + 1, total: photoIds.length });
  const showPhoto = (photoIndex: number): void =>
    listRef.current?.scrollToIndex({ index: photoIndex, animated: false });

  return (
    <AppModal aria-label={t("photos.title")} onRequestClose={onClose}>
      <ThemeProvider theme={DARK_THEME}>
        <View style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
          <View style={[styles.toolbar, styles.header]}>
            <IconButton icon="close" label={t("common.close")} onPress={onClose} />
          </View>
          <FlatList
            // A rotation changes every offset, so the list restarts at the current photo.
            key={width}
            ref={listRef}
            data={photoIds}
            horizontal
            pagingEnabled
            showsHorizontalScrollIndicator={false}
            windowSize={3}
            initialNumToRender={1}
            initialScrollIndex={index}
            getItemLayout={(_data, itemIndex) => ({
              index: itemIndex,
              length: width,
              offset: width * itemIndex,
            })}
            keyExtractor={(photoId) => photoId}
            renderItem={({ item, index: itemIndex }) => (
              <LargePhoto
                photoId={item}
                label={getLabel(itemIndex)}
                style={{ width, height: photoHeight }}
              />
            )}
            onScroll={({ nativeEvent }) =>
              setIndex(Math.round(nativeEvent.contentOffset.x / width))
            }
          />
          <View style={styles.toolbar}>
            <IconButton
              icon="chevron-left"
              label={t("photos.previous")}
              isDisabled={index <= 0}
              onPress={() => showPhoto(index - 1)}
            />
            <AppText aria-live="polite" variant="labelLarge">
              {getLabel(index)}
            </AppText>
            <IconButton
              icon="chevron-right"
              label={t("photos.next")}
              isDisabled={index >= photoIds.length - 1}
              onPress={() => showPhoto(index + 1)}
            />
          </View>
        </View>
      </ThemeProvider>
    </AppModal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: DARK_PALETTE.background },
  toolbar: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xl,
    height: TOOLBAR_HEIGHT,
    paddingHorizontal: SPACING.sm,
  },
  header: { justifyContent: "flex-end" },
});
