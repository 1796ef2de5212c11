import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { CropDialog } from "./CropDialog";
import { LargePhoto } from "./LargePhoto";
import { Dialog } from "../../../components/feedback/Dialog";
import { ErrorNotice } from "../../../components/feedback/Notice";
import { ButtonRow } from "../../../components/layout/ButtonRow";
import { Row } from "../../../components/layout/Row";
import { Button } from "../../../components/ui/Button";
import { IconButton } from "../../../components/ui/IconButton";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import type { PhotoEdit } from "../services/encodePhoto";

interface PhotoEditDialogProps {
  photoId: string;
  index: number;
  photoCount: number;
  onEdit(edit: PhotoEdit): Promise<void>;
  onMove(targetIndex: number): void;
  onRemove(): void;
  onClose(): void;
}

export function PhotoEditDialog({
  photoId,
  index,
  photoCount,
  onEdit,
  onMove,
  onRemove,
  onClose,
}: PhotoEditDialogProps): ReactNode {
  const { t } = useTranslation();
  const [isCropping, setIsCropping] = useState(false);
  const rotation = useAsyncAction(() => onEdit({ rotationDegrees: 90 }));
  const title = t("photos.position", { number: index + 1, total: photoCount });
  return (
    <Dialog
      title={title}
      onClose={onClose}
      actions={
        <>
          <Button variant="secondary" isDestructive label={t("common.remove")} onPress={onRemove} />
          <Button label={t("common.done")} onPress={onClose} />
        </>
      }
    >
      <LargePhoto photoId={photoId} label={title} style={styles.preview} />
      <ButtonRow>
        <Button
          variant="secondary"
          icon="crop"
          label={t("photos.crop")}
          style={styles.tool}
          onPress={() => setIsCropping(true)}
        />
        <Button
          variant="secondary"
          icon="rotate-right"
          label={t("photos.rotate")}
          style={styles.tool}
          isLoading={rotation.isRunning}
          onPress={rotation.run}
        />
      </ButtonRow>
      {photoCount > 1 && (
        <Row style={styles.ordering}>
          <IconButton
            variant="tonal"
            icon="arrow-left"
            label={t("photos.moveEarlier")}
            isDisabled={index === 0}
            onPress={() => onMove(index - 1)}
          />
          <Button
            variant="text"
            icon={index === 0 ? "star" : "star-outline"}
            label={index === 0 ? t("photos.cover") : t("photos.makeCover")}
            style={styles.tool}
            isDisabled={index === 0}
            onPress={() => onMove(0)}
          />
          <IconButton
            variant="tonal"
            icon="arrow-right"
            label={t("photos.moveLater")}
            isDisabled={index === photoCount - 1}
            onPress={() => onMove(index + 1)}
          />
        </Row>
      )}
      <ErrorNotice error={rotation.error} />
      {isCropping && (
        <CropDialog
          photoId={photoId}
          onCrop={(cropArea) => onEdit({ cropArea })}
          onClose={() => setIsCropping(false)}
        />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  preview: { aspectRatio: 4 / 3 },
  tool: { flexGrow: 1, flexShrink: 1 },
  ordering: { flexWrap: "nowrap" },
});
