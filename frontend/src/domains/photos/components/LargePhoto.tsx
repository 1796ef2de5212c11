import type { ImageProps } from "expo-image";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { PhotoImage } from "./PhotoImage";
import { Badge } from "../../../components/ui/Badge";

interface LargePhotoProps extends Pick<ImageProps, "onLoad"> {
  photoId: string;
  label?: string;
  /** Must set the size. */
  style: StyleProp<ViewStyle>;
}

/** The whole photo. Offline it falls back to the thumbnail, which a list may have cached. */
export function LargePhoto({ style, ...photoProps }: LargePhotoProps): ReactNode {
  const { t } = useTranslation();
  const unavailable = <Badge icon="image-off-outline" label={t("photos.unavailable")} />;
  const thumbnail = (
    <PhotoImage {...photoProps} size="thumbnail" contentFit="contain" fallback={unavailable} />
  );
  return (
    <View style={[styles.frame, style]}>
      <PhotoImage {...photoProps} size="full" contentFit="contain" fallback={thumbnail} />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { alignItems: "center", justifyContent: "center" } });
