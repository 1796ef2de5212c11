import type { Vehicle } from "@bielora/core/vehicles/vehicle";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "../../../components/feedback/Notice";
import { useFormatters } from "../../../hooks/useFormatters";
import { useDeadlineLookup } from "../hooks/useDeadlineLookup";

export function DeadlineNotice({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const deadline = useDeadlineLookup()(vehicle);
  if (!deadline) return null;
  const { dueDate, isOverdue, rule } = deadline;
  const params = { date: formatDate(dueDate), source: rule.legalSource };
  const message = t(isOverdue ? "vehicles.deadline.wasDue" : "vehicles.deadline.isDue", params);
  return (
    <Notice
      tone={isOverdue ? "warning" : "info"}
      message={rule.isVerified ? message : `${message} ${t("vehicles.deadline.unverified")}`}
    />
  );
}
