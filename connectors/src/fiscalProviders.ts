import type { FiscalServices } from "@bielora/core/invoices/fiscalServices";
import type { InvoicingConnector } from "@bielora/core/invoices/invoicingConnector";

export function createInvoicingConnectors(): InvoicingConnector[] {
  return [];
}

export function createFiscalServices(_environment: NodeJS.ProcessEnv): FiscalServices {
  return {};
}
