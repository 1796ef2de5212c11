import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Dialog } from "./Dialog";
import { ErrorNotice } from "./Notice";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";

interface ConfirmDialogProps {
  title: string;
  message?: string;
  /** A summary of what will happen. */
  children?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The dialog closes when this resolves, and shows the error when it rejects. */
  onConfirm(): unknown;
  onClose(): void;
}

export function ConfirmDialog({
  title,
  message,
  children,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onClose,
}: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();
  const confirmation = useAsyncAction(async () => {
    await onConfirm();
    onClose();
  });
  return (
    <Dialog
      title={title}
      onClose={onClose}
      actions={
        <>
          <Button variant="secondary" label={cancelLabel ?? t("common.cancel")} onPress={onClose} />
          <Button
            label={confirmLabel}
            isDestructive={isDestructive}
            isLoading={confirmation.isRunning}
            onPress={confirmation.run}
          />
        </>
      }
    >
      {message ? <AppText color="secondaryText">{message}</AppText> : null}
      {children}
      <ErrorNotice error={confirmation.error} />
    </Dialog>
  );
}
