import { getOutstandingAmount, type Invoice, isUnpaid } from "@bielora/core/invoices/invoice";
import { type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { InvoiceBadges } from "./InvoiceBadges";
import { ConfirmButton } from "../../../components/feedback/ConfirmButton";
import { Row } from "../../../components/layout/Row";
import { Section } from "../../../components/layout/Section";
import { AppText } from "../../../components/ui/AppText";
import { DetailRow } from "../../../components/ui/DetailRow";
import { useFormatters } from "../../../hooks/useFormatters";
import { callOperation } from "../../../services/callOperation";

export function InvoiceStatusSection({ invoice }: { invoice: Invoice }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const { payment, external, submissionStatus } = invoice;
  const isIssued = invoice.state !== "draft";
  const isPartlyCredited = isUnpaid(invoice) && invoice.creditedCents > 0;
  return (
    <Section>
      <Row style={styles.headline}>
        <AppText variant="headlineSmall">{formatMoney(invoice.totalCents)}</AppText>
        <InvoiceBadges invoice={invoice} />
      </Row>
      {isPartlyCredited && (
        <DetailRow
          label={t("invoices.fields.outstanding")}
          value={formatMoney(getOutstandingAmount(invoice))}
        />
      )}
      {isIssued && (
        <DetailRow label={t("invoices.fields.issueDate")} value={formatDate(invoice.issueDate)} />
      )}
      <DetailRow label={t("invoices.fields.supplyDate")} value={formatDate(invoice.supplyDate)} />
      {isUnpaid(invoice) && (
        <DetailRow label={t("invoices.fields.dueDate")} value={formatDate(invoice.dueDate)} />
      )}
      <DetailRow
        label={t("invoices.fields.paymentDate")}
        value={payment && formatDate(payment.date)}
      />
      <DetailRow
        label={t("invoices.fields.paymentMethod")}
        value={t(`invoices.paymentMethods.${payment?.method ?? invoice.paymentMethod}`)}
      />
      <DetailRow label={t("invoices.fields.issuer")} value={external?.providerName} />
      <DetailRow label={t("invoices.fields.providerStatus")} value={external?.providerStatus} />
      <DetailRow
        label="Verifactu"
        value={submissionStatus && t(`invoices.submission.${submissionStatus}`)}
      />
      <DetailRow isMonospace label="ATCUD" value={invoice.fiscalRecord?.signature?.atcud} />
      {isIssued && (
        <AppText variant="bodySmall" color="hintText">
          {t(`invoices.view.locked.${invoice.isFiscal ? invoice.kind : "record"}`)}
        </AppText>
      )}
      {invoice.state === "paid" && (
        <ConfirmButton
          label={t("invoices.payment.markUnpaid")}
          title={t("invoices.payment.markUnpaidTitle")}
          message={t("invoices.payment.markUnpaidMessage")}
          onConfirm={() =>
            callOperation("invoices", "markInvoiceUnpaid", { invoiceId: invoice.id })
          }
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ headline: { justifyContent: "space-between" } });
