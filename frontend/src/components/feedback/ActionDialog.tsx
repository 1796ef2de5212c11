import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Dialog } from "./Dialog";
import { ErrorNotice } from "./Notice";
import type { AsyncAction } from "../../hooks/useAsyncAction";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";

export interface ActionDialogProps {
  title: string;
  message?: string;
  children?: ReactNode;
  action: AsyncAction<[]>;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onClose(): void;
  /** Replaces `onClose` for the close icon, Escape and the back button. */
  onDismiss?(): void;
}

/** A dialog whose main button runs `action`, and which shows its progress and error. */
export function ActionDialog({
  title,
  message,
  children,
  action,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onClose,
  onDismiss = onClose,
}: ActionDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog
      title={title}
      onClose={onDismiss}
      actions={
        <>
          <Button variant="secondary" label={cancelLabel ?? t("common.cancel")} onPress={onClose} />
          <Button
            label={confirmLabel}
            isDestructive={isDestructive}
            isLoading={action.isRunning}
            onPress={action.run}
          />
        </>
      }
    >
      {message ? <AppText color="secondaryText">{message}</AppText> : null}
      {children}
      <ErrorNotice error={action.error} />
    </Dialog>
  );
}
