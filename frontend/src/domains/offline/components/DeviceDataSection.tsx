import { CUSTOMERS } from "@bielora/core/customers/customer";
import { PARTS } from "@bielora/core/stock/part";
import { VEHICLES } from "@bielora/core/vehicles/vehicle";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "../../../components/feedback/Notice";
import { Section } from "../../../components/layout/Section";
import { DetailRow } from "../../../components/ui/DetailRow";
import { useFormatters } from "../../../hooks/useFormatters";
import { useOfflineStore } from "../../../store/offlineState";

/** Counts what the device holds for offline use, and explains a partial copy. */
export function DeviceDataSection(): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const views = useOfflineStore((state) => state.views);
  const statuses = Object.values(useOfflineStore((state) => state.statuses));
  const rows = [
    { view: views[PARTS.name], label: t("offline.device.parts") },
    { view: views[VEHICLES.name], label: t("common.navigation.vehicles") },
    { view: views[CUSTOMERS.name], label: t("common.navigation.customers") },
  ];
  return (
    <Section title={t("offline.device.title")}>
      {rows.map(({ view, label }) => (
        <DetailRow
          key={label}
          label={label}
          value={view && formatNumber(view.getRecords().length)}
        />
      ))}
      {statuses.some((status) => !status.isComplete) && (
        <Notice tone="warning" message={t("offline.device.partial")} />
      )}
      {statuses.some((status) => status.isStorageFull) && (
        <Notice tone="warning" message={t("offline.device.storageFull")} />
      )}
    </Section>
  );
}
