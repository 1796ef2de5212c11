import { getOutstandingAmount, type Invoice } from "@bielora/core/invoices/invoice";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { parseISO } from "date-fns/parseISO";
import { sumBy } from "es-toolkit";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "../../../components/feedback/EmptyState";
import { AppText } from "../../../components/ui/AppText";
import { Badge } from "../../../components/ui/Badge";
import { ListItem } from "../../../components/ui/ListItem";
import { RecordList } from "../../../components/ui/RecordList";
import { StatTile } from "../../../components/ui/StatTile";
import { useFormatters } from "../../../hooks/useFormatters";
import { usePagedQuery } from "../../../hooks/usePagedQuery";
import { useRequest } from "../../../hooks/useRequest";
import { buildFilterQuery } from "../../invoices/services/invoiceQueries";
import { sumOverdueAmount } from "../services/sumOverdueAmount";

function OverdueInvoiceItem({ invoice, today }: { invoice: Invoice; today: string }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const dayCount = differenceInCalendarDays(parseISO(today), parseISO(invoice.dueDate));
  return (
    <ListItem
      title={invoice.buyer?.name ?? t("customers.walkIn")}
      description={`${invoice.legalNumber}\n${t("reports.overdue.dueOn", { date: formatDate(invoice.dueDate) })}`}
      onPress={() => router.navigate(`/invoices/${invoice.id}`)}
      trailing={
        <>
          <AppText variant="titleSmall">{formatMoney(getOutstandingAmount(invoice))}</AppText>
          <Badge tone="danger" label={t("reports.overdue.days", { count: dayCount })} />
        </>
      }
    />
  );
}

export function OverdueInvoicesReport({ today }: { today: string }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const invoices = usePagedQuery(buildFilterQuery("overdue", today));
  const loadedCents = sumBy(invoices.data ?? [], getOutstandingAmount);
  const totalCents = useRequest("overdueAmount", () => sumOverdueAmount(today), loadedCents).data;
  return (
    <RecordList
      source={invoices}
      header={
        totalCents ? (
          <StatTile
            icon="clock-alert-outline"
            tone="danger"
            label={t("reports.overdue.total")}
            value={formatMoney(totalCents)}
          />
        ) : undefined
      }
      renderRecord={(invoice) => <OverdueInvoiceItem invoice={invoice} today={today} />}
      emptyState={
        <EmptyState
          icon="check-circle-outline"
          tone="success"
          title={t("reports.overdue.empty.title")}
          description={t("reports.overdue.empty.description")}
        />
      }
    />
  );
}
