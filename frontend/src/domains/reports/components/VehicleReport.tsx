import type { ReportPeriod } from "@bielora/core/reports/salesReport";
import { buildVehicleReport } from "@bielora/core/reports/vehicleReport";
import { PARTS } from "@bielora/core/stock/part";
import { VEHICLES } from "@bielora/core/vehicles/vehicle";
import { type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { PartialStockNotice } from "./PartialStockNotice";
import { VehicleResultItem } from "./VehicleResultItem";
import { EmptyState } from "../../../components/feedback/EmptyState";
import { Section } from "../../../components/layout/Section";
import { ChipGroup } from "../../../components/ui/ChipGroup";
import { RecordList } from "../../../components/ui/RecordList";
import { useReplicaRecords } from "../../../hooks/useReplica";
import { useSession } from "../../../hooks/useSession";
import { useSalesMonths } from "../hooks/useSalesMonths";

const SORT_ORDERS = ["best", "worst"] as const;

export function VehicleReport({ period }: { period: ReportPeriod }): ReactNode {
  const { t } = useTranslation();
  const { company } = useSession();
  const [sortOrder, setSortOrder] = useState<(typeof SORT_ORDERS)[number]>("best");
  const { data: salesMonths, error: salesError, retry } = useSalesMonths(period.firstMonth);
  const { data: vehicles, error: vehiclesError } = useReplicaRecords(VEHICLES);
  const { data: parts, error: partsError } = useReplicaRecords(PARTS);

  const results = useMemo(() => {
    if (!salesMonths || !vehicles || !parts) return undefined;
    const report = buildVehicleReport({ company, vehicles, parts, salesMonths }, period);
    return sortOrder === "best" ? report : report.reverse();
  }, [company, vehicles, parts, salesMonths, period, sortOrder]);

  const header = (
    <Section description={t("reports.vehicles.basis")}>
      <PartialStockNotice />
      <ChipGroup
        label={t("reports.vehicles.order.label")}
        options={SORT_ORDERS.map((value) => ({
          value,
          label: t(`reports.vehicles.order.${value}`),
        }))}
        value={sortOrder}
        onChange={setSortOrder}
      />
    </Section>
  );
  return (
    <RecordList
      resetKey={period.lastMonth}
      source={{ data: results, error: salesError ?? vehiclesError ?? partsError, retry }}
      header={results?.length ? header : undefined}
      renderRecord={(result) => <VehicleResultItem result={result} />}
      emptyState={
        <EmptyState
          icon="car-outline"
          title={t("reports.vehicles.empty.title")}
          description={t("reports.vehicles.empty.description")}
        />
      }
    />
  );
}
