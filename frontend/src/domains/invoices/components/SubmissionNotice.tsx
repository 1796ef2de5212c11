import { type Invoice } from "@bielora/core/invoices/invoice";
import { compact } from "es-toolkit";
import { router } from "expo-router";
import { type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmButton } from "../../../components/feedback/ConfirmButton";
import { ErrorNotice, Notice } from "../../../components/feedback/Notice";
import { ButtonRow } from "../../../components/layout/ButtonRow";
import { Section } from "../../../components/layout/Section";
import { Button } from "../../../components/ui/Button";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { translateError } from "../../../i18n/i18n";
import { callOperation } from "../../../services/callOperation";

/** The state of a document that outside software or the tax agency has not accepted. */
export function SubmissionNotice({ invoice }: { invoice: Invoice }): ReactNode {
  const { t } = useTranslation();
  const input = { invoiceId: invoice.id };
  const retry = useAsyncAction(() => callOperation("invoices", "retryInvoice", input));
  const dismissal = useAsyncAction(() => callOperation("invoices", "dismissInvoiceFailure", input));
  const { failure, external, hasFailure } = invoice;
  const isDraft = invoice.state === "draft";
  if (!failure && !isDraft) return null;

  const sentences = compact([
    isDraft && t("invoices.failures.notIssued", { provider: external?.providerName }),
    failure && translateError(failure),
    failure && external?.nextAttemptAt && t("invoices.failures.willRetry"),
  ]);
  const actions = (
    <ButtonRow>
      {invoice.submissionStatus !== "acceptedWithErrors" && (
        <Button
          variant="secondary"
          label={t("common.retry")}
          isLoading={retry.isRunning}
          onPress={retry.run}
        />
      )}
      {hasFailure && !isDraft && (
        <Button
          variant="secondary"
          label={t("invoices.failures.dismiss")}
          isLoading={dismissal.isRunning}
          onPress={dismissal.run}
        />
      )}
      {failure && isDraft && (
        <ConfirmButton
          label={t("invoices.failures.discard")}
          title={t("invoices.failures.discardTitle")}
          message={
            invoice.kind === "invoice"
              ? t("invoices.failures.discardMessage")
              : t("invoices.failures.discardCreditNoteMessage")
          }
          onConfirm={async () => {
            await callOperation("invoices", "discardInvoiceDraft", input);
            router.replace(`/orders/${invoice.orderId}`);
          }}
        />
      )}
    </ButtonRow>
  );
  return (
    <Section>
      <Notice tone={hasFailure ? "danger" : "warning"} message={sentences.join(" ")} />
      {actions}
      <ErrorNotice error={retry.error ?? dismissal.error} />
    </Section>
  );
}
