import { computeSha256 } from "@bielora/backend/domains/invoices/records";
import { COUNTRY_DEFAULTS } from "@bielora/core/company/countries";
import { buildCreditNoteContent } from "@bielora/core/invoices/creditNote";
import type { InvoiceContent, IssuedInvoice } from "@bielora/core/invoices/invoice";
import { buildInvoiceContent } from "@bielora/core/invoices/invoiceContent";
import { DEFAULT_INVOICING_SETTINGS } from "@bielora/core/invoices/invoicingSettings";
import { findIssueError, issueDocument } from "@bielora/core/invoices/issueDocument";

import { TEST_CERTIFICATION } from "./portugueseCertification";
import { SAMPLE_COMPANIES } from "../../dev/seed/sampleCompanies";

const ISSUED_AT = new Date("2027-03-15T10:00:00Z");

/** Issues documents in memory through the same core functions as the server. */
export function createSampleIssuer(country: keyof typeof SAMPLE_COMPANIES, companyOverrides = {}) {
  const defaults = COUNTRY_DEFAULTS[country];
  const state = {
    company: {
      ...SAMPLE_COMPANIES[country],
      ...defaults,
      defaultVatRateBps: defaults.vatRateBps,
      nextInvoiceNo: 1,
      invoiceYear: null,
      nextCreditNoteNo: 1,
      creditNoteYear: null,
      ...companyOverrides,
    },
    settings: {
      ...DEFAULT_INVOICING_SETTINGS,
      iban: "DE89370400440532013000",
      registration: "Capital 10 000 € · Reg. 12345",
      seriesCodes: { "FT-2027": "TESTCODE", "FTC-2027": "TESTNOTE" },
    },
    fiscalServices: { portugal: TEST_CERTIFICATION },
    chainHeads: {},
  };

  function issueContent(content: InvoiceContent): IssuedInvoice {
    const error = findIssueError(content, state);
    if (error) throw new Error(`The sample document cannot be issued: ${JSON.stringify(error)}`);
    const result = issueDocument(content, state, ISSUED_AT, computeSha256);
    Object.assign(state.company, result.counterChanges);
    state.chainHeads = result.chainHeads ?? {};
    return result.invoice;
  }

  return {
    company: state.company,
    /** Each line is an order line, with its part's `sku` and `costCents`. */
    issueInvoice({ lines, customer = null, terms = {}, ...amounts }) {
      const order = {
        id: "order",
        shippedAt: new Date("2027-03-12T10:00:00Z"),
        discountCents: 0,
        shippingCents: 0,
        pricesIncludeVat: false,
        ...amounts,
        lines: lines.map((line) => ({
          partId: line.sku ?? null,
          title: "Alternator",
          qty: 1,
          treatment: "standard",
          vatRateBps: defaults.vatRateBps,
          ...line,
        })),
      };
      const parts = new Map(lines.map((line) => [line.sku, line]));
      return issueContent(
        buildInvoiceContent({ ...state, order, customer, parts }, terms, ISSUED_AT),
      );
    },
    issueCreditNote(
      invoice: IssuedInvoice,
      quantities: number[],
      creditedQuantities = quantities.map(() => 0),
    ) {
      const request = { quantities, reason: invoice.note };
      return issueContent(
        buildCreditNoteContent({ ...invoice, creditedQuantities }, request, invoice.issueDate),
      );
    },
  };
}
