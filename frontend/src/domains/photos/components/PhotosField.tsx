import { MAX_PHOTOS_PER_RECORD } from "@bielora/core/photos/photo";
import { type ReactNode, useState } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ActivityIndicator } from "react-native-paper";

import { PhotoEditDialog } from "./PhotoEditDialog";
import { PhotoTile } from "./PhotoTile";
import { CameraPermissionNotice } from "../../../components/feedback/CameraPermissionNotice";
import { ErrorNotice } from "../../../components/feedback/Notice";
import { FieldFrame } from "../../../components/forms/FieldFrame";
import type { FieldProps } from "../../../components/forms/fieldProps";
import { Row } from "../../../components/layout/Row";
import { Badge } from "../../../components/ui/Badge";
import { Button } from "../../../components/ui/Button";
import { trackFieldTask } from "../../../hooks/fieldTasks";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { SPACING } from "../../../theme/tokens";
import { usePhotoList } from "../hooks/usePhotoList";
import type { PhotoSource } from "../services/encodePhoto";
import { captureImage, selectImages } from "../services/pickImages";

const TILE_SIZE = 92;

interface PhotosFieldProps<Values extends FieldValues> extends Pick<
  FieldProps<Values>,
  "control" | "name" | "hint"
> {
  label?: string;
  maxCount?: number;
  isLogo?: boolean;
}

/** Edits a list of photo ids. New photos stay on the device until the form's command is sent. */
export function PhotosField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  maxCount = MAX_PHOTOS_PER_RECORD,
  isLogo = false,
}: PhotosFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const photoIds: string[] = field.value;
  const photoList = usePhotoList(photoIds, { maxCount, isLogo }, field.onChange);
  const [editedIndex, setEditedIndex] = useState(-1);
  const editedId = photoIds[editedIndex];
  const adding = useAsyncAction(async (pickImages: () => Promise<PhotoSource[]>) =>
    trackFieldTask(control, photoList.addPhotos(await pickImages())),
  );
  const remainingCount = maxCount - photoIds.length;
  const coverId = maxCount > 1 ? photoIds[0] : undefined;

  function getTileLabel(photoId: string, index: number): string {
    const action = t("photos.edit", { number: index + 1 });
    return photoId === coverId ? `${action}, ${t("photos.cover")}` : action;
  }

  return (
    <FieldFrame label={label ?? t("photos.title")} hint={hint} error={fieldState.error}>
      {(photoIds.length > 0 || adding.isRunning) && (
        <Row style={styles.row}>
          {photoIds.map((photoId, index) => (
            <PhotoTile
              key={photoId}
              photoId={photoId}
              size={TILE_SIZE}
              label={getTileLabel(photoId, index)}
              badge={photoId === coverId && <Badge tone="info" label={t("photos.cover")} />}
              onPress={() => setEditedIndex(index)}
            />
          ))}
          {adding.isRunning && (
            <ActivityIndicator aria-label={t("common.loading")} style={styles.spinner} />
          )}
        </Row>
      )}
      {remainingCount > 0 && (
        <Row style={styles.row}>
          <Button
            variant="secondary"
            icon="camera-outline"
            label={t("photos.camera")}
            style={styles.button}
            onPress={() => adding.run(captureImage)}
          />
          <Button
            variant="secondary"
            icon="image-multiple-outline"
            label={t("photos.gallery")}
            style={styles.button}
            onPress={() => adding.run(() => selectImages(remainingCount))}
          />
        </Row>
      )}
      {adding.error?.code === "camera-denied" ? (
        <CameraPermissionNotice alternative={t("photos.permission.alternative")} />
      ) : (
        <ErrorNotice error={adding.error} />
      )}
      {editedId && (
        <PhotoEditDialog
          photoId={editedId}
          index={editedIndex}
          photoCount={photoIds.length}
          onEdit={(edit) => trackFieldTask(control, photoList.editPhoto(editedId, edit))}
          onMove={(targetIndex) => {
            photoList.movePhoto(editedId, targetIndex);
            setEditedIndex(targetIndex);
          }}
          onRemove={() => {
            photoList.removePhoto(editedId);
            setEditedIndex(-1);
          }}
          onClose={() => setEditedIndex(-1)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: SPACING.xs },
  spinner: { width: TILE_SIZE, height: TILE_SIZE },
  button: { flexGrow: 1 },
});
