import { getOrdersQuery } from "@bielora/core/orders/orderFilters";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "../../../components/feedback/Notice";
import { Button } from "../../../components/ui/Button";
import { useLiveCount } from "../hooks/useLiveCount";

export function FlaggedOrdersNotice(): ReactNode {
  const { t } = useTranslation();
  const count = useLiveCount(getOrdersQuery("flagged")).data;
  if (!count) return null;
  return (
    <Notice
      tone="warning"
      message={t("dashboard.flaggedOrders", { count })}
      action={
        <Button
          variant="secondary"
          label={t("dashboard.showOrders")}
          onPress={() => router.navigate("/orders?state=flagged")}
        />
      }
    />
  );
}
