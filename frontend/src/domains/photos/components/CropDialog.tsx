import {
  type CropArea,
  fitSize,
  FULL_AREA,
  getCenteredArea,
  type ImageSize,
} from "@bielora/core/photos/cropArea";
import { isEqual } from "es-toolkit";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CROP_MARGIN, CropFrame } from "./CropFrame";
import { LargePhoto } from "./LargePhoto";
import { Dialog } from "../../../components/feedback/Dialog";
import { ErrorNotice } from "../../../components/feedback/Notice";
import { Button } from "../../../components/ui/Button";
import { ChipGroup } from "../../../components/ui/ChipGroup";
import { useAsyncAction } from "../../../hooks/useAsyncAction";

interface CropDialogProps {
  photoId: string;
  onCrop(area: CropArea): Promise<void>;
  onClose(): void;
}

export function CropDialog({ photoId, onCrop, onClose }: CropDialogProps): ReactNode {
  const { t } = useTranslation();
  const [area, setArea] = useState(FULL_AREA);
  const [sourceSize, setSourceSize] = useState<ImageSize | null>(null);
  const [bounds, setBounds] = useState<ImageSize>({ width: 1, height: 1 });
  const displayedSize = sourceSize ? fitSize(sourceSize, bounds) : bounds;
  const cropping = useAsyncAction(async () => {
    if (!isEqual(area, FULL_AREA)) await onCrop(area);
    onClose();
  });

  const presets = [
    { value: FULL_AREA, label: t("photos.cropWhole") },
    { value: getCenteredArea(sourceSize ?? bounds, 4 / 3), label: "4:3" },
    { value: getCenteredArea(sourceSize ?? bounds, 1), label: t("photos.cropSquare") },
  ];
  return (
    <Dialog
      title={t("photos.crop")}
      body="fullHeight"
      onClose={onClose}
      actions={
        <>
          <Button variant="secondary" label={t("common.cancel")} onPress={onClose} />
          <Button label={t("common.done")} isLoading={cropping.isRunning} onPress={cropping.run} />
        </>
      }
    >
      <View
        style={styles.canvas}
        onLayout={({ nativeEvent: { layout } }) =>
          setBounds({
            width: layout.width - 2 * CROP_MARGIN,
            height: layout.height - 2 * CROP_MARGIN,
          })
        }
      >
        <View style={styles.imageMargin}>
          <LargePhoto
            photoId={photoId}
            style={displayedSize}
            onLoad={({ source }) => setSourceSize(source)}
          />
          {sourceSize && <CropFrame imageSize={displayedSize} area={area} onChange={setArea} />}
        </View>
      </View>
      <ChipGroup
        label={t("photos.cropShape")}
        options={presets.map(({ label }, index) => ({ label, value: index }))}
        value={presets.findIndex((preset) => isEqual(preset.value, area))}
        onChange={(index) => setArea(presets[index]?.value ?? FULL_AREA)}
      />
      <ErrorNotice error={cropping.error} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, alignItems: "center", justifyContent: "center", userSelect: "none" },
  imageMargin: { position: "absolute", padding: CROP_MARGIN },
});
