import { buildStockReport } from "@bielora/core/reports/stockReport";
import { type Part, PARTS } from "@bielora/core/stock/part";
import { router } from "expo-router";
import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { BarChart } from "./BarChart";
import { PartialStockNotice } from "./PartialStockNotice";
import { EmptyState } from "../../../components/feedback/EmptyState";
import { RemoteContent } from "../../../components/feedback/RemoteContent";
import { Columns } from "../../../components/layout/Columns";
import { Section } from "../../../components/layout/Section";
import { StatTile } from "../../../components/ui/StatTile";
import { useFormatters } from "../../../hooks/useFormatters";
import { useReplicaRecords } from "../../../hooks/useReplica";

function StockFigures({ parts }: { parts: Part[] }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormatters();
  const report = useMemo(() => buildStockReport(parts, new Date()), [parts]);
  if (report.partCount === 0) {
    return (
      <EmptyState
        icon="package-variant-closed"
        title={t("reports.stock.empty.title")}
        description={t("reports.stock.empty.description")}
      />
    );
  }

  const ageBars = report.ageBands.map(({ fromMonths, toMonths, partCount, priceCents }) => {
    const age =
      toMonths === null
        ? t("reports.stock.oldestBand", { fromMonths })
        : t("reports.stock.ageBand", { fromMonths, toMonths });
    return {
      label: `${age} · ${t("reports.stock.partCount", { count: partCount })}`,
      cents: priceCents,
    };
  });
  return (
    <>
      <Columns minColumnWidth={220}>
        <StatTile
          icon="tag-outline"
          label={t("reports.stock.atPrice")}
          value={formatMoney(report.priceCents)}
        />
        <StatTile
          icon="cash-multiple"
          label={t("reports.stock.atCost")}
          value={formatMoney(report.costCents)}
        />
        {report.unpricedPartCount > 0 && (
          <StatTile
            icon="tag-off-outline"
            tone="warning"
            label={t("reports.stock.unpriced")}
            value={formatNumber(report.unpricedPartCount)}
            onPress={() => router.navigate("/stock?unpriced=true")}
          />
        )}
      </Columns>
      <Section title={t("reports.stock.byAge")} description={t("reports.stock.basis")}>
        <BarChart bars={ageBars} />
      </Section>
    </>
  );
}

export function StockReport(): ReactNode {
  return (
    <>
      <PartialStockNotice />
      <RemoteContent source={useReplicaRecords(PARTS)}>
        {(parts) => <StockFigures parts={parts} />}
      </RemoteContent>
    </>
  );
}
