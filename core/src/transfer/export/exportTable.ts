import type { CollectionDefinition, CompanyRecord } from "../../common/collection";
import type { Vehicle } from "../../vehicles/vehicle";

/** The keys of `T`, and the dotted paths into its nested objects. */
type FieldPath<T> = {
  [Key in keyof T & string]-?: NonNullable<T[Key]> extends
    Date | unknown[] | string | number | boolean
    ? Key
    : Key | `${Key}.${FieldPath<NonNullable<T[Key]>>}`;
}[keyof T & string];

/** Data from outside the exported record. */
export interface ExportLookups {
  findDonor(vehicleId: string | null): Pick<Vehicle, "vin" | "plate"> | undefined;
  getPhotoUrl(photoId: string): string;
}

export interface ExportTable<T extends CompanyRecord = CompanyRecord> {
  /** Null for the company document itself. */
  collection: CollectionDefinition<T> | null;
  /** The field that a date range filters. A table without one is always exported in full. */
  range: { field: string; type: "instant" | "calendarDate" } | null;
  /** An allow-list, so that a secret added to a record later cannot leave with it. */
  fields: readonly string[];
  listRows(record: T, lookups: ExportLookups): object[];
}

interface TableColumns<T, Row> {
  instantField?: keyof T & string;
  calendarDateField?: keyof T & string;
  fields: FieldPath<Row>[];
}

/** Defines a table whose rows `listRows` derives from each record. */
export function defineDerivedTable<T extends CompanyRecord, Row extends object>(
  collection: CollectionDefinition<T> | null,
  listRows: (record: T, lookups: ExportLookups) => Row[],
  { instantField, calendarDateField, fields }: NoInfer<TableColumns<T, Row>>,
): ExportTable<T> {
  const field = instantField ?? calendarDateField;
  const type = instantField ? "instant" : "calendarDate";
  return { collection, fields, listRows, range: field ? { field, type } : null };
}

/** Defines a table with one row per record. */
export function defineTable<T extends CompanyRecord>(
  collection: CollectionDefinition<T> | null,
  columns: NoInfer<TableColumns<T, T>>,
): ExportTable<T> {
  return defineDerivedTable<T, T>(collection, (record) => [record], columns);
}
