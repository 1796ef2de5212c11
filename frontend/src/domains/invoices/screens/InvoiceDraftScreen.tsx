import { withErrorCode } from "@bielora/core/common/validation";
import type { IdentifiedCustomer } from "@bielora/core/customers/customer";
import { type InvoicePreview, type InvoiceTarget } from "@bielora/core/invoices/contract";
import { isWalkInSalesRecord } from "@bielora/core/invoices/countries/getCountryRules";
import { invoiceTermsSchema } from "@bielora/core/invoices/invoiceContent";
import { getOrderReference, type Order, ORDERS } from "@bielora/core/orders/order";
import { Redirect, useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { DateField } from "../../../components/forms/DateField";
import { SwitchField } from "../../../components/forms/SwitchField";
import { TextField } from "../../../components/forms/TextField";
import { Columns } from "../../../components/layout/Columns";
import { RecordScreen } from "../../../components/layout/RecordScreen";
import { Section } from "../../../components/layout/Section";
import { useDocument } from "../../../hooks/useDocument";
import { useFormatters } from "../../../hooks/useFormatters";
import { useRequest } from "../../../hooks/useRequest";
import { useSession } from "../../../hooks/useSession";
import { useToday } from "../../../hooks/useToday";
import { useZodForm } from "../../../hooks/useZodForm";
import { callOperation } from "../../../services/callOperation";
import { CustomerPicker } from "../../customers/components/CustomerPicker";
import { IssuerNotice, ItalianWalkInNotice } from "../components/IssuerNotice";
import { IssueScreen } from "../components/IssueScreen";
import { LinesSection } from "../components/LinesSection";
import { PartiesSection } from "../components/PartiesSection";
import { PaymentMethodField } from "../components/PaymentMethodField";

const COLUMN_MIN_WIDTH = 340;

/** The invoice that an order would get. Nothing is stored until it is issued. */
export function InvoiceDraftScreen(): ReactNode {
  const { t } = useTranslation();
  const { orderId } = useLocalSearchParams<{ orderId?: string }>();
  const { company } = useSession();
  const order = useDocument(ORDERS, orderId ?? null);
  const [customer, setCustomer] = useState<IdentifiedCustomer | null>(null);
  const target = { orderId: orderId ?? "", customerId: customer?.id ?? null };
  const preview = useRequest(
    orderId ? `invoicePreview/${orderId}` : null,
    () => callOperation("invoices", "previewInvoice", target),
    // An admin may add a missing company detail while this screen is open.
    JSON.stringify([customer?.id, company.address, company.taxId, company.email, company.phone]),
  );
  if (!orderId) return <Redirect href="/invoices" />;
  if (order.data?.invoiceId) return <Redirect href={`/invoices/${order.data.invoiceId}`} />;
  return (
    <RecordScreen title={t("invoices.draft.title")} source={order}>
      {(loadedOrder) => (
        <RecordScreen title={t("invoices.draft.title")} source={preview}>
          {(loadedPreview) => (
            <DraftForm
              order={loadedOrder}
              target={target}
              preview={loadedPreview}
              onReload={preview.retry}
              buyerPicker={<CustomerPicker customer={customer} onChange={setCustomer} />}
            />
          )}
        </RecordScreen>
      )}
    </RecordScreen>
  );
}

interface DraftFormProps {
  order: Order;
  target: InvoiceTarget;
  preview: InvoicePreview;
  onReload(): void;
  /** Shown for a walk-in order, whose buyer can still ask for an invoice in their name. */
  buyerPicker: ReactNode;
}

function DraftForm({ order, target, preview, onReload, buyerPicker }: DraftFormProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const { content } = preview;
  const schema = invoiceTermsSchema.refine(
    ({ isPaid, dueDate }) => isPaid || (dueDate ?? today) >= today,
    {
      ...withErrorCode("due-date-in-past"),
      path: ["dueDate"],
    },
  );
  const form = useZodForm(schema, {
    paymentMethod: preview.isMarketplaceOrder ? "marketplace" : "transfer",
    isPaid: preview.isMarketplaceOrder,
    dueDate: null,
    note: "",
  });
  const { control } = form;
  const isPaid = useWatch({ control, name: "isPaid" });
  return (
    <IssueScreen
      title={t("invoices.draft.title")}
      subtitle={t("invoices.draft.subtitle", { reference: getOrderReference(order) })}
      form={form}
      content={content}
      knownError={preview.error}
      onDetailsSaved={onReload}
      onIssue={(terms) => callOperation("invoices", "issueInvoice", { ...target, ...terms })}
    >
      {isWalkInSalesRecord(content.seller.country, content.buyer) ? (
        <ItalianWalkInNotice />
      ) : (
        <IssuerNotice status={preview.status} />
      )}
      <Columns minColumnWidth={COLUMN_MIN_WIDTH}>
        <>
          <PartiesSection content={content}>
            {order.customerId === null && buyerPicker}
          </PartiesSection>
          <LinesSection content={content} />
        </>
        <Section title={t("invoices.draft.payment")}>
          <PaymentMethodField control={control} name="paymentMethod" />
          <SwitchField control={control} name="isPaid" label={t("invoices.draft.isPaid")} />
          {!isPaid && (
            <DateField
              control={control}
              name="dueDate"
              isClearable
              label={t("invoices.fields.dueDate")}
              hint={t("invoices.draft.dueDateHint", { date: formatDate(content.dueDate) })}
            />
          )}
          <TextField
            control={control}
            name="note"
            label={t("invoices.draft.note")}
            hint={t("invoices.draft.noteHint")}
          />
        </Section>
      </Columns>
    </IssueScreen>
  );
}
