import { getCalendarDate } from "@bielora/core/common/calendar";
import { DomainError } from "@bielora/core/common/errors";
import type { InvoiceFile } from "@bielora/core/invoices/contract";
import { buildSaft } from "@bielora/core/invoices/formats/saft";
import { type Invoice, INVOICES } from "@bielora/core/invoices/invoice";
import {
  addToVatSummary,
  getMonthsPeriod,
  type VatPeriod,
  type VatSummary,
} from "@bielora/core/invoices/vatSummary";
import type { Query, QueryDocumentSnapshot } from "firebase-admin/firestore";

import { computeSha256 } from "./records";
import type { CompanyContext } from "../../auth/context";
import { getCollection, getCompanyReference, readRequired } from "../../db/references";

/** Keeps the Base64 file below the 32 MB limit of a function's response. */
const MAX_SAFT_DOCUMENT_COUNT = 8_000;

function queryPeriod(context: CompanyContext, { from, to }: VatPeriod): Query<Invoice> {
  return getCollection(context, INVOICES)
    .where("issueDate", ">=", from)
    .where("issueDate", "<=", to);
}

export async function getVatSummary(
  context: CompanyContext,
  period: VatPeriod,
): Promise<VatSummary> {
  const summary: VatSummary = { rows: [], invoiceCount: 0, creditNoteCount: 0 };
  const stream: AsyncIterable<unknown> = queryPeriod(context, period)
    .select("state", "kind", "taxGroups", "margin")
    .stream();
  for await (const snapshot of stream as AsyncIterable<QueryDocumentSnapshot<Invoice>>) {
    const document = snapshot.data();
    if (document.state !== "draft") addToVatSummary(summary, document);
  }
  return summary;
}

/** Exports the signed documents of `month` (`YYYY-MM`) for the Portuguese tax authority. */
export async function getSaftFile(
  context: CompanyContext,
  { month }: { month: string },
): Promise<InvoiceFile> {
  const company = await readRequired(getCompanyReference(context));
  const certification = context.fiscalServices.portugal;
  if (company.country !== "PT" || !certification)
    throw new DomainError("fiscal-service-unavailable");
  const period = getMonthsPeriod(month, 1);
  const snapshot = await queryPeriod(context, period)
    .limit(MAX_SAFT_DOCUMENT_COUNT + 1)
    .get();
  if (snapshot.size > MAX_SAFT_DOCUMENT_COUNT) {
    throw new DomainError("saft-too-large", { maximum: MAX_SAFT_DOCUMENT_COUNT });
  }
  const xml = buildSaft({
    company,
    certification,
    period,
    createdDate: getCalendarDate(context.getNow(), company.timeZone),
    invoices: snapshot.docs
      .map((document) => document.data())
      .filter((invoice) => invoice.fiscalRecord),
    computeSha256,
  });
  return {
    fileName: `SAFT-PT-${month}.xml`,
    mimeType: "application/xml",
    contentBase64: Buffer.from(xml, "latin1").toString("base64"),
  };
}
