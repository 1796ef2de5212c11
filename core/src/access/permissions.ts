export const ROLES = ["admin", "operator", "sales"] as const;
export type Role = (typeof ROLES)[number];

/** Used by navigation, screens and callables. The security rules tests are driven by it too. */
export const PERMISSIONS = {
  "company.read": ["admin", "operator", "sales"],
  "company.manage": ["admin"],
  "team.manage": ["admin"],
  "vehicles.read": ["admin", "operator", "sales"],
  "vehicles.write": ["admin", "operator"],
  "waste.manage": ["admin", "operator"],
  "stock.read": ["admin", "operator", "sales"],
  "stock.write": ["admin", "operator", "sales"],
  "customers.manage": ["admin", "sales"],
  "orders.manage": ["admin", "sales"],
  "invoices.manage": ["admin", "sales"],
  "channels.read": ["admin", "operator", "sales"],
  "channels.manage": ["admin"],
  "transfer.manage": ["admin"],
  "reports.read": ["admin"],
} as const satisfies Record<string, readonly Role[]>;

export type Permission = keyof typeof PERMISSIONS;

export function hasPermission(role: Role, permission: Permission): boolean {
  return PERMISSIONS[permission].some((allowedRole) => allowedRole === role);
}
