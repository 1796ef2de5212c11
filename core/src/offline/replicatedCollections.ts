import { hasPermission, type Permission, type Role } from "../access/permissions";
import type { CompanyRecord } from "../common/collection";
import { CUSTOMERS } from "../customers/customer";
import { PARTS } from "../stock/part";
import { VEHICLES } from "../vehicles/vehicle";

export interface ReplicatedRecord extends CompanyRecord {
  /** The server timestamp of the latest write. */
  updatedAt: Date;
}

// Vehicles come first, so that a loaded part is indexed with its donor in one pass.
const READ_PERMISSIONS = new Map<string, Permission>([
  [VEHICLES.name, "vehicles.read"],
  [CUSTOMERS.name, "customers.manage"],
  [PARTS.name, "stock.read"],
]);

export function isReplicated(collectionName: string): boolean {
  return READ_PERMISSIONS.has(collectionName);
}

/** Returns the names of the collections that a device of `role` holds in full. */
export function getReplicatedCollectionNames(role: Role): string[] {
  return [...READ_PERMISSIONS]
    .filter(([, permission]) => hasPermission(role, permission))
    .map(([name]) => name);
}

export function isTombstone(record: CompanyRecord): boolean {
  return "status" in record && record.status === "deleted";
}
