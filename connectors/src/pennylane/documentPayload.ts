import { formatFixedPoint } from "@bielora/core/common/decimal";
import type { OutgoingDocument } from "@bielora/core/invoices/invoicingConnector";
import type { SpecialTreatment } from "@bielora/core/invoices/taxTreatment";

import { PENNYLANE_DESCRIPTOR } from "./descriptor";
import {
  buildDocumentNotes,
  createMissingTaxError,
  type DocumentRow,
  getDocumentReference,
  getNetUnitPriceMicros,
  listDocumentRows,
} from "../common/outgoingDocument";

/** By rate in basis points, including the rates of Corsica and the overseas departments. */
const RATE_CODES: Record<number, string> = {
  0: "exempt",
  210: "FR_21",
  550: "FR_55",
  850: "FR_85",
  1000: "FR_100",
  1300: "FR_130",
  2000: "FR_200",
};

const TREATMENT_CODES: Record<SpecialTreatment, string> = {
  intraEu: "crossborder",
  export: "extracom",
  margin: "exempt",
  reverseCharge: "exempt",
};

function buildLine(document: OutgoingDocument, row: DocumentRow): object {
  const vatCode =
    row.treatment === "standard" ? RATE_CODES[row.vatRateBps] : TREATMENT_CODES[row.treatment];
  if (!vatCode) throw createMissingTaxError(PENNYLANE_DESCRIPTOR.name, document, row);
  // A credit note is an invoice with negative prices.
  const sign = document.kind === "creditNote" ? -1 : 1;
  return {
    label: row.title,
    description: row.sku || null,
    quantity: row.qty,
    unit: "piece",
    raw_currency_unit_price: formatFixedPoint(
      sign * getNetUnitPriceMicros(row, document.pricesIncludeVat),
      6,
    ),
    vat_rate: vatCode,
  };
}

export function buildDraftPayload(document: OutgoingDocument): object {
  return {
    // Without this flag, Pennylane finalizes the document on creation.
    draft: true,
    external_reference: getDocumentReference(document),
    date: document.issueDate,
    deadline: document.dueDate,
    currency: document.currency,
    special_mention: buildDocumentNotes(document),
    invoice_lines: listDocumentRows(document).map((row) => buildLine(document, row)),
  };
}
