import { type Invoice } from "@bielora/core/invoices/invoice";
import { type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { InvoiceListItem } from "./InvoiceListItem";
import { Section } from "../../../components/layout/Section";
import { LinkItem } from "../../../components/navigation/LinkItem";
import { usePagedQuery } from "../../../hooks/usePagedQuery";
import { buildOrderQuery } from "../services/invoiceQueries";

/** The order of `invoice`, and that order's other invoices and credit notes. */
export function RelatedDocumentsSection({ invoice }: { invoice: Invoice }): ReactNode {
  const { t } = useTranslation();
  const documents = usePagedQuery(buildOrderQuery(invoice.orderId)).data ?? [];
  return (
    <Section title={t("invoices.view.related")}>
      <LinkItem
        href={`/orders/${invoice.orderId}`}
        icon="clipboard-text-outline"
        title={t("invoices.view.openOrder")}
      />
      {documents
        .filter((document) => document.id !== invoice.id)
        .map((document) => (
          <InvoiceListItem key={document.id} invoice={document} variant="plain" />
        ))}
    </Section>
  );
}
