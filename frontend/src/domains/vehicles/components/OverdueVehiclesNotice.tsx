import { VEHICLES } from "@bielora/core/vehicles/vehicle";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "../../../components/feedback/Notice";
import { Button } from "../../../components/ui/Button";
import { useReplicaRecords } from "../../../hooks/useReplica";
import { useDeadlineLookup } from "../hooks/useDeadlineLookup";

/** Counts the vehicles past their depollution deadline, or renders nothing. */
export function OverdueVehiclesNotice(): ReactNode {
  const { t } = useTranslation();
  const getDeadline = useDeadlineLookup();
  const vehicles = useReplicaRecords(VEHICLES).data ?? [];
  const count = vehicles.filter((vehicle) => getDeadline(vehicle)?.isOverdue).length;
  if (count === 0) return null;
  return (
    <Notice
      tone="warning"
      message={t("vehicles.deadline.overdueCount", { count })}
      action={
        <Button
          variant="secondary"
          label={t("vehicles.deadline.showOverdue")}
          onPress={() => router.navigate("/vehicles?state=overdue")}
        />
      }
    />
  );
}
