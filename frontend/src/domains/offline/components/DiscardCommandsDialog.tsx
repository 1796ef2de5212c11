import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "../../../components/feedback/ConfirmDialog";
import { discardCommands } from "../../../store/offline";

interface DiscardCommandsDialogProps {
  commandIds: string[];
  onClose(): void;
}

export function DiscardCommandsDialog({
  commandIds,
  onClose,
}: DiscardCommandsDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      title={t("offline.discard.title", { count: commandIds.length })}
      message={t("offline.discard.message")}
      confirmLabel={t("common.discard.confirm")}
      isDestructive
      onConfirm={() => discardCommands(commandIds)}
      onClose={onClose}
    />
  );
}
