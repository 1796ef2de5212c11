import { type ReactNode, useState } from "react";
import { type FieldValues, type UseFormReturn, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { DiscardChangesDialog } from "./DiscardChangesDialog";
import { useFormSubmission } from "../../hooks/useFormSubmission";
import { ActionDialog } from "../feedback/ActionDialog";

interface FormDialogProps<Values extends FieldValues> {
  title: string;
  form: UseFormReturn<Values>;
  /** The dialog closes when this resolves, and shows the error when it rejects. */
  onSubmit(values: Values): Promise<unknown>;
  onClose(): void;
  submitLabel?: string;
  children: ReactNode;
}

/** Cancel discards the input at once. Any other way of closing asks first. */
export function FormDialog<Values extends FieldValues>({
  title,
  form,
  onSubmit,
  onClose,
  submitLabel,
  children,
}: FormDialogProps<Values>): ReactNode {
  const { t } = useTranslation();
  const { isDirty } = useFormState({ control: form.control });
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const submission = useFormSubmission(form, async (values) => {
    await onSubmit(values);
    onClose();
  });
  if (isConfirmingDiscard)
    return (
      <DiscardChangesDialog onDiscard={onClose} onClose={() => setIsConfirmingDiscard(false)} />
    );
  return (
    <ActionDialog
      title={title}
      action={submission}
      confirmLabel={submitLabel ?? t("common.save")}
      onClose={onClose}
      onDismiss={isDirty && !submission.isRunning ? () => setIsConfirmingDiscard(true) : onClose}
    >
      {children}
    </ActionDialog>
  );
}
