import type { FiscalServices } from "@bielora/core/invoices/fiscalServices";
import type { InvoicingConnector } from "@bielora/core/invoices/invoicingConnector";

export function createFakeInvoicingConnectors(_fakesUrl: string): InvoicingConnector[] {
  return [];
}

export function createFakeFiscalServices(_fakesUrl: string): FiscalServices {
  return {};
}
