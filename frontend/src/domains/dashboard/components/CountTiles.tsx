import { UNPAID_INVOICES_QUERY } from "@bielora/core/invoices/invoice";
import { getOrdersQuery } from "@bielora/core/orders/orderFilters";
import { VEHICLES } from "@bielora/core/vehicles/vehicle";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Columns } from "../../../components/layout/Columns";
import type { IconName } from "../../../components/ui/icons";
import { StatTile } from "../../../components/ui/StatTile";
import { useFormatters } from "../../../hooks/useFormatters";
import { usePartSearch } from "../../../hooks/usePartSearch";
import { useReplicaRecords } from "../../../hooks/useReplica";
import { usePermission } from "../../../hooks/useSession";
import type { RemoteData } from "../../../hooks/useSubscription";
import type { Tone } from "../../../theme/tokens";
import { useFailedSyncCount } from "../../channels/hooks/useFailedSyncCount";
import { useLiveCount } from "../hooks/useLiveCount";

const TILES = {
  parts: { icon: "package-variant-closed", tone: "info", href: "/stock?available=true" },
  vehicles: { icon: "car-outline", tone: "info", href: "/vehicles?state=onSite" },
  orders: { icon: "clipboard-text-outline", tone: "success", href: "/orders?state=open" },
  invoices: { icon: "file-clock-outline", tone: "warning", href: "/invoices?state=unpaid" },
  syncs: { icon: "sync-alert", tone: "danger", href: "/channels/failed" },
} satisfies Record<string, { icon: IconName; tone: Tone; href: string }>;

interface CountTileProps {
  name: keyof typeof TILES;
  count: Pick<RemoteData<number>, "data" | "error">;
  /** False marks the count as a lower bound. */
  isComplete?: boolean;
}

function CountTile({ name, count, isComplete = true }: CountTileProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { icon, tone, href } = TILES[name];
  const suffix = isComplete ? "" : "+";
  const value = count.data === undefined ? null : formatNumber(count.data) + suffix;
  return (
    <StatTile
      icon={icon}
      tone={count.data ? tone : "neutral"}
      label={t(`dashboard.counts.${name}`)}
      value={value ?? "–"}
      accessibleValue={value ?? t(count.error ? "dashboard.countUnavailable" : "common.loading")}
      onPress={() => router.navigate(href)}
    />
  );
}

/** Counts in the search index, because this tab stays mounted and renders on every part change. */
function PartsTile(): ReactNode {
  const { data, error, isComplete, totalCount } = usePartSearch("", { isAvailable: true });
  return (
    <CountTile name="parts" count={{ data: data && totalCount, error }} isComplete={isComplete} />
  );
}

function VehiclesTile(): ReactNode {
  const { data, error, isComplete } = useReplicaRecords(VEHICLES);
  const openVehicles = data?.filter((vehicle) => vehicle.state !== "closed");
  return (
    <CountTile
      name="vehicles"
      count={{ data: openVehicles?.length, error }}
      isComplete={isComplete}
    />
  );
}

function OrdersTile(): ReactNode {
  return <CountTile name="orders" count={useLiveCount(getOrdersQuery("open"))} />;
}

function InvoicesTile(): ReactNode {
  return <CountTile name="invoices" count={useLiveCount(UNPAID_INVOICES_QUERY)} />;
}

function SyncsTile(): ReactNode {
  return <CountTile name="syncs" count={useFailedSyncCount()} />;
}

/** Each tile loads its own count, so a role never queries what it may not read. */
export function CountTiles(): ReactNode {
  const canReadOrders = usePermission("orders.manage");
  const canReadInvoices = usePermission("invoices.manage");
  return (
    <Columns minColumnWidth={136}>
      <PartsTile />
      <VehiclesTile />
      {canReadOrders && <OrdersTile />}
      {canReadInvoices && <InvoicesTile />}
      <SyncsTile />
    </Columns>
  );
}
