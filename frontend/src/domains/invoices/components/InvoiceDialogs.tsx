import { withErrorCode } from "@bielora/core/common/validation";
import { invoiceEmailSchema, paymentSchema } from "@bielora/core/invoices/contract";
import { getOutstandingAmount, type Invoice } from "@bielora/core/invoices/invoice";
import { type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { PaymentMethodField } from "./PaymentMethodField";
import { DateField } from "../../../components/forms/DateField";
import { FormDialog } from "../../../components/forms/FormDialog";
import { TextField } from "../../../components/forms/TextField";
import { DetailRow } from "../../../components/ui/DetailRow";
import { useFormatters } from "../../../hooks/useFormatters";
import { useToday } from "../../../hooks/useToday";
import { useZodForm } from "../../../hooks/useZodForm";
import { callOperation } from "../../../services/callOperation";
import { showToast } from "../../../store/toast";

interface InvoiceDialogProps {
  invoice: Invoice;
  onClose(): void;
}

export function MarkPaidDialog({ invoice, onClose }: InvoiceDialogProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const today = useToday();
  const schema = paymentSchema.refine(({ date }) => date <= today, {
    ...withErrorCode("payment-date-in-future"),
    path: ["date"],
  });
  const form = useZodForm(schema, { date: today, method: invoice.paymentMethod });
  return (
    <FormDialog
      title={t("invoices.payment.title")}
      form={form}
      submitLabel={t("invoices.payment.markPaid")}
      onSubmit={(payment) =>
        callOperation("invoices", "markInvoicePaid", { invoiceId: invoice.id, ...payment })
      }
      onClose={onClose}
    >
      <DetailRow
        isEmphasized
        label={t("invoices.fields.outstanding")}
        value={formatMoney(getOutstandingAmount(invoice))}
      />
      <PaymentMethodField control={form.control} name="method" />
      <DateField control={form.control} name="date" label={t("invoices.fields.paymentDate")} />
    </FormDialog>
  );
}

export function EmailInvoiceDialog({ invoice, onClose }: InvoiceDialogProps): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(invoiceEmailSchema, {
    to: invoice.lastEmail?.to ?? invoice.buyer?.email ?? "",
  });
  return (
    <FormDialog
      title={t("invoices.email.title")}
      form={form}
      submitLabel={t("invoices.email.send")}
      onSubmit={async ({ to }) => {
        await callOperation("invoices", "emailInvoice", { invoiceId: invoice.id, to });
        showToast(t("invoices.email.sent", { to }));
      }}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="to"
        kind="email"
        label={t("common.fields.email")}
        hint={t("invoices.email.hint")}
      />
    </FormDialog>
  );
}
