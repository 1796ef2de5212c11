import { hasPermission, type Permission, type Role } from "@bielora/core/access/permissions";

import type { IconName } from "../ui/icons";

export const DESTINATION_GROUPS = ["yard", "sales", "company"] as const;

interface DestinationShape {
  /** Label key under `common.navigation`. */
  key: string;
  href: string;
  icon: IconName;
  permission: Permission;
  group: (typeof DESTINATION_GROUPS)[number];
  /** Route name in the bottom tab navigator. Other destinations are listed under "More". */
  tabName?: string;
}

/** Drives the sidebar, the bottom tabs and the "More" screen. */
const DESTINATIONS = [
  {
    key: "dashboard",
    href: "/",
    icon: "view-dashboard-outline",
    permission: "company.read",
    group: "yard",
    tabName: "index",
  },
  {
    key: "stock",
    href: "/stock",
    icon: "package-variant-closed",
    permission: "stock.read",
    group: "yard",
    tabName: "stock",
  },
  {
    key: "vehicles",
    href: "/vehicles",
    icon: "car-outline",
    permission: "vehicles.read",
    group: "yard",
    tabName: "vehicles",
  },
  { key: "scan", href: "/scan", icon: "qrcode-scan", permission: "stock.read", group: "yard" },
  { key: "waste", href: "/waste", icon: "recycle", permission: "waste.manage", group: "yard" },
  {
    key: "orders",
    href: "/orders",
    icon: "clipboard-text-outline",
    permission: "orders.manage",
    group: "sales",
    tabName: "orders",
  },
  {
    key: "counterSale",
    href: "/counter-sale",
    icon: "cash-register",
    permission: "orders.manage",
    group: "sales",
  },
  {
    key: "customers",
    href: "/customers",
    icon: "account-box-outline",
    permission: "customers.manage",
    group: "sales",
  },
  {
    key: "invoices",
    href: "/invoices",
    icon: "file-document-outline",
    permission: "invoices.manage",
    group: "sales",
  },
  {
    key: "channels",
    href: "/channels",
    icon: "storefront-outline",
    permission: "channels.manage",
    group: "sales",
  },
  {
    key: "reports",
    href: "/reports",
    icon: "chart-bar",
    permission: "reports.read",
    group: "company",
  },
  {
    key: "team",
    href: "/team",
    icon: "account-group-outline",
    permission: "team.manage",
    group: "company",
  },
  {
    key: "settings",
    href: "/settings",
    icon: "cog-outline",
    permission: "company.manage",
    group: "company",
  },
  {
    key: "profile",
    href: "/profile",
    icon: "account-circle-outline",
    permission: "company.read",
    group: "company",
  },
] as const satisfies DestinationShape[];

export type Destination = (typeof DESTINATIONS)[number] & Pick<DestinationShape, "tabName">;

export const TAB_DESTINATIONS = DESTINATIONS.filter((destination) => "tabName" in destination);

export function getDestinations(role: Role): Destination[] {
  return DESTINATIONS.filter((destination) => hasPermission(role, destination.permission));
}

export function isDestinationRoute(routeName: string): boolean {
  const href = `/${routeName.replace(/\/index$/, "")}`;
  return DESTINATIONS.some((destination) => destination.href === href);
}
