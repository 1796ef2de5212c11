import { getStartOfDay } from "@bielora/core/common/calendar";
import type { CompanyRecord } from "@bielora/core/common/collection";
import { getPhotoUrl } from "@bielora/core/photos/photo";
import type { Part } from "@bielora/core/stock/part";
import type { ExportCursor, ExportPage, ExportPageRequest } from "@bielora/core/transfer/contract";
import type { ExportLookups, ExportTable } from "@bielora/core/transfer/export/exportTable";
import { EXPORT_TABLES } from "@bielora/core/transfer/export/exportTables";
import { formatExportRows } from "@bielora/core/transfer/export/formatExportRows";
import { VEHICLES } from "@bielora/core/vehicles/vehicle";
import { compact } from "es-toolkit";
import {
  FieldPath,
  type Query,
  type QueryDocumentSnapshot,
  Timestamp,
} from "firebase-admin/firestore";

import type { CompanyContext } from "../../auth/context";
import { mapDocuments } from "../../db/mapDocuments";
import { readRecordsById } from "../../db/readRecordsById";
import { getCollection, getCompanyReference, readRequired } from "../../db/references";

/** Documents per request. The server keeps nothing between requests, so this bounds its memory. */
export const EXPORT_PAGE_SIZE = 5000;

function getActiveRange({ entity, fromDate, toDate }: ExportPageRequest): ExportTable["range"] {
  return fromDate || toDate ? EXPORT_TABLES[entity].range : null;
}

function buildPageQuery(
  context: CompanyContext,
  timeZone: string,
  request: ExportPageRequest,
): Query<CompanyRecord> {
  const { entity, fromDate, toDate, cursor } = request;
  const { collection } = EXPORT_TABLES[entity];
  const idField = FieldPath.documentId();
  if (!collection) {
    return getCompanyReference(context).parent.where(idField, "==", context.companyId);
  }

  // The extra document detects the end.
  let query = getCollection(context, collection).limit(EXPORT_PAGE_SIZE + 1);
  const range = getActiveRange(request);
  if (!range) return cursor ? query.orderBy(idField).startAfter(cursor.id) : query;

  const isInstant = range.type === "instant";
  if (fromDate) {
    query = query.where(
      range.field,
      ">=",
      isInstant ? getStartOfDay(fromDate, timeZone) : fromDate,
    );
  }
  if (toDate) {
    query = isInstant
      ? query.where(range.field, "<", getStartOfDay(toDate, timeZone, 1))
      : query.where(range.field, "<=", toDate);
  }
  query = query.orderBy(range.field).orderBy(idField);
  if (!cursor) return query;
  const date = Array.isArray(cursor.date) ? new Timestamp(...cursor.date) : cursor.date;
  return query.startAfter(date, cursor.id);
}

function createCursor(document: QueryDocumentSnapshot, request: ExportPageRequest): ExportCursor {
  const range = getActiveRange(request);
  // A Date would drop the microseconds, and the next page would repeat rows.
  const date: Timestamp | string | null = range && document.get(range.field);
  return {
    id: document.id,
    date: date instanceof Timestamp ? [date.seconds, date.nanoseconds] : date,
  };
}

async function createLookups(context: CompanyContext, parts: Part[]): Promise<ExportLookups> {
  const donorIds = compact(parts.map((part) => part.vehicleId));
  const donorsById = await readRecordsById(context, VEHICLES, donorIds);
  return {
    findDonor: (vehicleId) => (vehicleId ? donorsById.get(vehicleId) : undefined),
    getPhotoUrl: (photoId) => getPhotoUrl(context.functionsUrl, context.companyId, photoId),
  };
}

export async function exportPage(
  context: CompanyContext,
  request: ExportPageRequest,
): Promise<ExportPage> {
  const table = EXPORT_TABLES[request.entity];
  const company = await readRequired(getCompanyReference(context));
  const query = buildPageQuery(context, company.timeZone, request);
  const entries = await mapDocuments(query, (document) => ({
    record: document.data(),
    cursor: createCursor(document, request),
  }));
  const records = entries.slice(0, EXPORT_PAGE_SIZE).map((entry) => entry.record);
  const lookups = await createLookups(
    context,
    request.entity === "parts" ? (records as Part[]) : [],
  );
  const rows = records.flatMap((record) => table.listRows(record, lookups));
  return {
    csv: formatExportRows(company, table.fields, rows, request.cursor === null),
    rowCount: rows.length,
    nextCursor: entries.length > EXPORT_PAGE_SIZE ? entries[EXPORT_PAGE_SIZE - 1]!.cursor : null,
  };
}
