import { cloneDeepWith } from "es-toolkit";

interface EncodedDate {
  $date: number;
}

function isEncodedDate(value: unknown): value is EncodedDate {
  return typeof (value as Partial<EncodedDate> | null)?.$date === "number";
}

function containsDate(value: unknown): boolean {
  if (typeof value !== "object" || value === null) return false;
  return value instanceof Date || Object.values(value).some(containsDate);
}

/** Replaces each `Date` in `value` with a JSON form that `decodeDates` restores. */
export function encodeDates(value: unknown): unknown {
  if (value instanceof Date) return { $date: value.getTime() };
  return cloneDeepWith(value, (item) => (item instanceof Date ? encodeDates(item) : undefined));
}

export function decodeDates(value: unknown): unknown {
  if (isEncodedDate(value)) return new Date(value.$date);
  return cloneDeepWith(value, (item) => (isEncodedDate(item) ? decodeDates(item) : undefined));
}

/** Records as JSON with each field name stated once, which halves their size. */
export interface RecordTable {
  fields: string[];
  /** The fields whose values went through `encodeDates`. */
  dateFields: string[];
  rows: unknown[][];
}

type Fields = Record<string, unknown>;

function listFields(records: readonly object[]): string[] {
  const fields = new Set<string>();
  for (const record of records) {
    for (const field in record) fields.add(field);
  }
  return [...fields];
}

/** A field that only some records have is null in the others. */
export function encodeRecords(records: readonly object[]): RecordTable {
  const sources = records as readonly Fields[];
  const fields = listFields(records);
  const isDateColumn = fields.map((field) => sources.some((record) => containsDate(record[field])));
  return {
    fields,
    dateFields: fields.filter((_field, column) => isDateColumn[column]),
    rows: sources.map((record) =>
      fields.map((field, column) => {
        const value = record[field] ?? null;
        return isDateColumn[column] ? encodeDates(value) : value;
      }),
    ),
  };
}

export function decodeRecords<T>({ fields, dateFields, rows }: RecordTable): T[] {
  // Copies of one template share a hidden class. Adding the fields one by one would instead give
  // every record its own hash table, at several times the memory.
  const template: Fields = Object.fromEntries(fields.map((field) => [field, null]));
  return rows.map((row) => {
    const record = { ...template };
    for (let column = 0; column < fields.length; column++) record[fields[column]!] = row[column];
    for (const field of dateFields) record[field] = decodeDates(record[field]);
    return record as T;
  });
}
