import { getMonth } from "@bielora/core/reports/revenue";
import { getPeriodEndingIn } from "@bielora/core/reports/salesReport";
import { type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "../../../components/layout/Screen";
import { SegmentedControl } from "../../../components/ui/SegmentedControl";
import { useToday } from "../../../hooks/useToday";
import { OverdueInvoicesReport } from "../components/OverdueInvoicesReport";
import { PeriodChips } from "../components/PeriodChips";
import { SalesReport } from "../components/SalesReport";
import { StockReport } from "../components/StockReport";
import { VehicleReport } from "../components/VehicleReport";

const REPORTS = ["sales", "vehicles", "stock", "overdue"] as const;

export function ReportsScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [report, setReport] = useState<(typeof REPORTS)[number]>("sales");
  const [year, setYear] = useState<number | null>(null);
  const lastMonth = year === null ? getMonth(today) : `${year}-12`;
  const period = useMemo(() => getPeriodEndingIn(lastMonth), [lastMonth]);
  return (
    <Screen
      title={t("common.navigation.reports")}
      isScrollable={report === "sales" || report === "stock"}
    >
      <SegmentedControl
        label={t("common.navigation.reports")}
        options={REPORTS.map((value) => ({ value, label: t(`reports.tabs.${value}`) }))}
        value={report}
        onChange={setReport}
      />
      {(report === "sales" || report === "vehicles") && (
        <PeriodChips currentYear={Number(today.slice(0, 4))} year={year} onChange={setYear} />
      )}
      {report === "sales" && <SalesReport period={period} />}
      {report === "vehicles" && <VehicleReport period={period} />}
      {report === "stock" && <StockReport />}
      {report === "overdue" && <OverdueInvoicesReport today={today} />}
    </Screen>
  );
}
