import { type Order } from "@bielora/core/orders/order";
import { type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { CreateInvoiceButton } from "./CreateInvoiceButton";
import { InvoiceListItem } from "./InvoiceListItem";
import { RemoteContent } from "../../../components/feedback/RemoteContent";
import { Section } from "../../../components/layout/Section";
import { usePagedQuery } from "../../../hooks/usePagedQuery";
import { buildOrderQuery } from "../services/invoiceQueries";

/** An order's invoices and credit notes. After shipping, Create invoice is in the screen's footer. */
export function OrderInvoiceSection({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const documents = usePagedQuery(buildOrderQuery(order.id));
  const canInvoiceBeforeShipping = order.state === "confirmed" && !order.invoiceId;
  if (!canInvoiceBeforeShipping && !order.invoiceId && !documents.data?.length) return null;
  return (
    <Section title={t("invoices.kinds.invoice")}>
      <RemoteContent source={documents} skeletonRowCount={1}>
        {(invoices) =>
          invoices.map((invoice) => (
            <InvoiceListItem key={invoice.id} invoice={invoice} variant="plain" />
          ))
        }
      </RemoteContent>
      {canInvoiceBeforeShipping && <CreateInvoiceButton orderId={order.id} variant="secondary" />}
    </Section>
  );
}
