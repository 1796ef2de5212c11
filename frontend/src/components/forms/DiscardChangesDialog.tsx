import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "../feedback/ConfirmDialog";

interface DiscardChangesDialogProps {
  onDiscard(): void;
  onClose(): void;
}

export function DiscardChangesDialog({ onDiscard, onClose }: DiscardChangesDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      isDestructive
      title={t("common.discard.title")}
      message={t("common.discard.message")}
      confirmLabel={t("common.discard.confirm")}
      cancelLabel={t("common.discard.cancel")}
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
