import type { ReactNode } from "react";

import { ActionDialog, type ActionDialogProps } from "./ActionDialog";
import { useAsyncAction } from "../../hooks/useAsyncAction";

interface ConfirmDialogProps extends Omit<ActionDialogProps, "action"> {
  /** The dialog closes when this resolves, and shows the error when it rejects. */
  onConfirm(): unknown;
}

export function ConfirmDialog({ onConfirm, ...dialogProps }: ConfirmDialogProps): ReactNode {
  const confirmation = useAsyncAction(async () => {
    await onConfirm();
    dialogProps.onClose();
  });
  return <ActionDialog {...dialogProps} action={confirmation} />;
}
