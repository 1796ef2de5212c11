import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Columns } from "../../../components/layout/Columns";
import { Screen } from "../../../components/layout/Screen";
import { usePermission, useSession } from "../../../hooks/useSession";
import { FailedSyncsSection } from "../../channels/components/FailedSyncsSection";
import { InvoiceFailuresNotice } from "../../invoices/components/InvoiceFailuresNotice";
import { LatestMovesSection } from "../../stock/components/LatestMovesSection";
import { OverdueVehiclesNotice } from "../../vehicles/components/OverdueVehiclesNotice";
import { VehicleStateBar } from "../../vehicles/components/VehicleStateBar";
import { CountTiles } from "../components/CountTiles";
import { FlaggedOrdersNotice } from "../components/FlaggedOrdersNotice";
import { ShortcutsSection } from "../components/ShortcutsSection";

export function DashboardScreen(): ReactNode {
  const { t } = useTranslation();
  const { company } = useSession();
  const canReadOrders = usePermission("orders.manage");
  return (
    <Screen title={t("common.navigation.dashboard")} subtitle={company.name}>
      <CountTiles />
      <Columns minColumnWidth={340}>
        <>
          {canReadOrders && <FlaggedOrdersNotice />}
          <InvoiceFailuresNotice />
          <OverdueVehiclesNotice />
          <ShortcutsSection />
          <VehicleStateBar />
        </>
        <>
          <FailedSyncsSection />
          <LatestMovesSection />
        </>
      </Columns>
    </Screen>
  );
}
