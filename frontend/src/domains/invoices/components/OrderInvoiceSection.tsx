import { isInvoiceable } from "@bielora/core/invoices/invoiceContent";
import { type Order } from "@bielora/core/orders/order";
import { router } from "expo-router";
import { type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { InvoiceListItem } from "./InvoiceListItem";
import { RemoteContent } from "../../../components/feedback/RemoteContent";
import { Section } from "../../../components/layout/Section";
import { Button } from "../../../components/ui/Button";
import { usePagedQuery } from "../../../hooks/usePagedQuery";
import { buildOrderQuery } from "../services/invoiceQueries";

/** An order's invoices and credit notes, and the way to its draft invoice. */
export function OrderInvoiceSection({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const documents = usePagedQuery(buildOrderQuery(order.id));
  if (!isInvoiceable(order) && !documents.data?.length) return null;
  return (
    <Section title={t("invoices.kinds.invoice")}>
      <RemoteContent source={documents} skeletonRowCount={1}>
        {(invoices) =>
          invoices.map((invoice) => (
            <InvoiceListItem key={invoice.id} invoice={invoice} variant="plain" />
          ))
        }
      </RemoteContent>
      {isInvoiceable(order) && !order.invoiceId && (
        <Button
          variant={order.state === "shipped" ? "primary" : "secondary"}
          icon="file-document-plus-outline"
          label={t("invoices.draft.create")}
          onPress={() => router.navigate(`/invoices/new?orderId=${order.id}`)}
        />
      )}
    </Section>
  );
}
