import type {
  CustomerImportRow,
  ImportEntity,
  PartImportRow,
  RowValues,
  VehicleImportRow,
} from "./importRow";
import { getPartId } from "../../stock/part";
import { normalizeReference } from "../../stock/references";
import { getVehicleKeyId } from "../../vehicles/vehicle";

/** Returns what identifies the row's record, or "" if only the file and row number do. */
export function getRowKey(entity: ImportEntity, values: RowValues): string {
  if (entity === "parts") return getPartId((values as PartImportRow).sku ?? "");
  if (entity === "vehicles") return getVehicleKeyId(values as VehicleImportRow);
  const { id, taxId = "", email = "" } = values as CustomerImportRow;
  return id ?? (normalizeReference(taxId) || email);
}
