import type { SalesMonth } from "@bielora/core/reports/revenue";
import { buildSalesReport, type ReportPeriod } from "@bielora/core/reports/salesReport";
import { maxBy } from "es-toolkit";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { BarChart } from "./BarChart";
import { ColumnChart } from "./ColumnChart";
import { EmptyState } from "../../../components/feedback/EmptyState";
import { RemoteContent } from "../../../components/feedback/RemoteContent";
import { Columns } from "../../../components/layout/Columns";
import { Section } from "../../../components/layout/Section";
import { DetailRow } from "../../../components/ui/DetailRow";
import { StatTile } from "../../../components/ui/StatTile";
import { useFormatters } from "../../../hooks/useFormatters";
import { useMonthFormatter } from "../../../hooks/useMonthFormatter";
import { useChannelNames } from "../../orders/hooks/useChannelNames";
import { useSalesMonths } from "../hooks/useSalesMonths";

function SalesFigures({
  salesMonths,
  period,
}: {
  salesMonths: SalesMonth[];
  period: ReportPeriod;
}): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { getChannelName } = useChannelNames();
  const formatShortMonth = useMonthFormatter({ month: "short" });
  const formatLongMonth = useMonthFormatter({ month: "long", year: "numeric" });
  const { netCents, months, channels } = buildSalesReport(salesMonths, period);
  const bestMonth = maxBy(months, (month) => month.netCents);
  if (!bestMonth || channels.length === 0) {
    return (
      <EmptyState
        icon="chart-bar"
        title={t("reports.sales.empty.title")}
        description={t("reports.sales.empty.description")}
      />
    );
  }
  return (
    <>
      <Columns minColumnWidth={220}>
        <StatTile
          icon="cash-multiple"
          label={t("reports.sales.total")}
          value={formatMoney(netCents)}
        />
        <StatTile
          icon="trending-up"
          tone="success"
          label={t("reports.sales.bestMonth", { month: formatLongMonth(bestMonth.month) })}
          value={formatMoney(bestMonth.netCents)}
        />
      </Columns>
      <Columns minColumnWidth={340}>
        <Section title={t("reports.sales.byMonth")} description={t("reports.sales.basis")}>
          <ColumnChart
            label={t("reports.sales.byMonth")}
            columns={months.map((row) => ({
              label: formatShortMonth(row.month),
              cents: row.netCents,
            }))}
          />
          {months.map((row) => (
            <DetailRow
              key={row.month}
              label={formatLongMonth(row.month)}
              value={formatMoney(row.netCents)}
            />
          ))}
        </Section>
        <Section title={t("reports.sales.byChannel")}>
          <BarChart
            bars={channels.map((row) => ({
              label: getChannelName(row.channel),
              cents: row.netCents,
            }))}
          />
        </Section>
      </Columns>
    </>
  );
}

export function SalesReport({ period }: { period: ReportPeriod }): ReactNode {
  return (
    <RemoteContent source={useSalesMonths(period.firstMonth)}>
      {(salesMonths) => <SalesFigures salesMonths={salesMonths} period={period} />}
    </RemoteContent>
  );
}
