import { type ErrorDetails } from "@bielora/core/common/errors";
import { type IssueResponse } from "@bielora/core/invoices/contract";
import { type InvoiceContent } from "@bielora/core/invoices/invoice";
import { Redirect } from "expo-router";
import { type ReactNode, useState } from "react";
import { type FieldValues, type UseFormReturn, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { MissingDetailsDialog } from "./MissingDetailsDialog";
import { ConfirmDialog } from "../../../components/feedback/ConfirmDialog";
import { ErrorNotice, Notice } from "../../../components/feedback/Notice";
import { DiscardChangesGuard } from "../../../components/forms/DiscardChangesGuard";
import { ButtonRow } from "../../../components/layout/ButtonRow";
import { Screen } from "../../../components/layout/Screen";
import { Button } from "../../../components/ui/Button";
import { DetailRow } from "../../../components/ui/DetailRow";
import { useFormatters } from "../../../hooks/useFormatters";
import { useIsOnline } from "../../../hooks/useIsOnline";
import { toDomainError } from "../../../services/errors";

interface IssueScreenProps<Values extends FieldValues> {
  title: string;
  subtitle?: string;
  form: UseFormReturn<Values>;
  /** Summarized before the user confirms. */
  content: Pick<InvoiceContent, "kind" | "customerId" | "buyer" | "totalCents">;
  /** The reason why the document cannot be issued, if that is known beforehand. */
  knownError?: ErrorDetails | null;
  onDetailsSaved?(): void;
  onIssue(values: Values): Promise<IssueResponse>;
  children: ReactNode;
}

/** A form whose submit asks for missing legal details, confirms, and then opens the new document. */
export function IssueScreen<Values extends FieldValues>({
  form,
  content,
  knownError = null,
  onDetailsSaved,
  onIssue,
  children,
  ...headerProps
}: IssueScreenProps<Values>): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const isOnline = useIsOnline();
  const { isDirty, errors } = useFormState({ control: form.control });
  const [detailsError, setDetailsError] = useState<ErrorDetails | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const [issuedId, setIssuedId] = useState<string | null>(null);
  const blockingError = knownError?.code === "invoice-details-missing" ? null : knownError;

  function startIssue(): void {
    if (knownError) setDetailsError(knownError);
    else setIsConfirming(true);
  }

  async function completeIssue(values: Values): Promise<void> {
    try {
      setIssuedId((await onIssue(values)).invoiceId);
    } catch (thrown) {
      const error = toDomainError(thrown);
      if (error.code !== "invoice-details-missing") throw error;
      setDetailsError(error);
    }
  }

  if (issuedId) return <Redirect href={`/invoices/${issuedId}`} />;
  return (
    <Screen
      {...headerProps}
      footer={
        <>
          {!isOnline && <Notice tone="warning" message={t("invoices.issue.needsConnection")} />}
          {Object.keys(errors).length > 0 && (
            <Notice tone="warning" message={t("common.checkFields")} />
          )}
          <ErrorNotice error={blockingError} />
          <ButtonRow>
            <Button
              icon="file-check-outline"
              label={t("invoices.issue.start")}
              isDisabled={!isOnline || blockingError !== null}
              onPress={form.handleSubmit(startIssue)}
            />
          </ButtonRow>
        </>
      }
    >
      {children}
      <DiscardChangesGuard hasUnsavedChanges={isDirty} />
      <MissingDetailsDialog
        error={detailsError}
        customerId={content.customerId}
        onSaved={() => {
          onDetailsSaved?.();
          setIsConfirming(true);
        }}
        onClose={() => setDetailsError(null)}
      />
      {isConfirming && !detailsError && (
        <ConfirmDialog
          title={t(`invoices.issue.${content.kind}.title`)}
          message={t(`invoices.issue.${content.kind}.message`)}
          confirmLabel={t(`invoices.issue.${content.kind}.confirm`)}
          onConfirm={form.handleSubmit(completeIssue)}
          onClose={() => setIsConfirming(false)}
        >
          <DetailRow
            label={t("invoices.view.buyer")}
            value={content.buyer?.name ?? t("invoices.walkIn")}
          />
          <DetailRow
            isEmphasized
            label={t("invoices.totals.total")}
            value={formatMoney(content.totalCents)}
          />
        </ConfirmDialog>
      )}
    </Screen>
  );
}
