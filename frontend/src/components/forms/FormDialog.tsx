import type { ReactNode } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";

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

export function FormDialog<Values extends FieldValues>({
  title,
  form,
  onSubmit,
  onClose,
  submitLabel,
  children,
}: FormDialogProps<Values>): ReactNode {
  const { t } = useTranslation();
  const submission = useFormSubmission(form, async (values) => {
    await onSubmit(values);
    onClose();
  });
  return (
    <ActionDialog
      title={title}
      action={submission}
      confirmLabel={submitLabel ?? t("common.save")}
      onClose={onClose}
    >
      {children}
    </ActionDialog>
  );
}
