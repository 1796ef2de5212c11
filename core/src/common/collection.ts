import { identity, isPlainObject } from "es-toolkit";

/** A document under `companies/{companyId}`. `id` is the document id and is not stored as a field. */
export interface CompanyRecord {
  id: string;
  companyId: string;
}

/** Binds a subcollection of `companies/{companyId}` to its record type. */
export interface CollectionDefinition<T extends CompanyRecord> {
  name: string;
  /** Type marker; never set at run time. */
  recordType?: T;
  /** Applied on every read, to repair fields that the security rules cannot validate. */
  sanitizeRecord?(record: T): T;
}

export function defineCollection<T extends CompanyRecord>(
  name: string,
  sanitizeRecord?: (record: T) => T,
): CollectionDefinition<T> {
  return { name, sanitizeRecord };
}

export function getCompanyPath(companyId: string): string {
  return `companies/${companyId}`;
}

export function getCollectionPath(companyId: string, collection: { name: string }): string {
  return `${getCompanyPath(companyId)}/${collection.name}`;
}

interface RecordConverter<T> {
  toFirestore(record: object): Record<string, unknown>;
  fromFirestore(snapshot: { id: string; data(): object }): T;
}

function isTimestamp(value: unknown): value is { toDate(): Date } {
  return typeof (value as { toDate?: unknown } | null)?.toDate === "function";
}

/** Replaces each Timestamp in `container`, at any depth, with a Date. */
function convertTimestamps(container: object): void {
  const values = container as Record<string, unknown>;
  for (const key of Object.keys(values)) {
    const value = values[key];
    if (isTimestamp(value)) values[key] = value.toDate();
    else if (Array.isArray(value) || isPlainObject(value)) convertTimestamps(value);
  }
}

/** Converter for the client and admin SDKs: maps the document id to `id` and Timestamps to Dates. */
export function createRecordConverter<T extends { id: string }>(
  sanitizeRecord: (record: T) => T = identity,
): RecordConverter<T> {
  return {
    toFirestore(record) {
      const { id: _id, ...fields } = record as Record<string, unknown>;
      return fields;
    },
    fromFirestore(snapshot) {
      // Both SDKs decode a new object on each `data` call, so it is changed in place.
      const fields = snapshot.data();
      convertTimestamps(fields);
      return sanitizeRecord(Object.assign(fields, { id: snapshot.id }) as T);
    },
  };
}
