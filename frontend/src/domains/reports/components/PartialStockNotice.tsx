import { PARTS } from "@bielora/core/stock/part";
import { VEHICLES } from "@bielora/core/vehicles/vehicle";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "../../../components/feedback/Notice";
import { useReplicaRecords } from "../../../hooks/useReplica";

/** Warns while the replica, from which stock figures are computed, is incomplete. */
export function PartialStockNotice(): ReactNode {
  const { t } = useTranslation();
  const parts = useReplicaRecords(PARTS);
  const vehicles = useReplicaRecords(VEHICLES);
  if (parts.isComplete && vehicles.isComplete) return null;
  return <Notice tone="warning" message={t("reports.partial")} />;
}
