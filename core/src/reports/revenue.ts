import { sumBy } from "es-toolkit";

import { type CompanyRecord, defineCollection } from "../common/collection";
import type { Company } from "../company/company";
import { allocateCents } from "../invoices/allocateCents";
import type { Invoice, InvoiceContent } from "../invoices/invoice";
import { buildInvoiceContent } from "../invoices/invoiceContent";
import { DEFAULT_INVOICING_SETTINGS } from "../invoices/invoicingSettings";
import type { Order } from "../orders/order";
import type { Part } from "../stock/part";

/** An amount of sales without VAT. It is negative for a credit note. */
export interface RevenueEntry {
  /** `YYYY-MM` in the company's time zone. */
  month: string;
  channel: string;
  /** The donor vehicle. Null for shipping, free-text lines and parts without a donor. */
  vehicleId: string | null;
  netCents: number;
}

/** What one order has contributed to `SALES_MONTHS`. The document id is the order id. */
interface OrderRevenue extends CompanyRecord {
  entries: RevenueEntry[];
}

export const ORDER_REVENUES = defineCollection<OrderRevenue>("orderRevenues");

/** The sum of one month's revenue entries. The document id equals `month`. */
export interface SalesMonth extends CompanyRecord {
  month: string;
  netCentsByChannel: Record<string, number>;
  /** Absent until a part with a donor vehicle is sold in the month. */
  netCentsByVehicle?: Record<string, number>;
}

export const SALES_MONTHS = defineCollection<SalesMonth>("salesMonths");

export function getMonth(calendarDate: string): string {
  return calendarDate.slice(0, "YYYY-MM".length);
}

function splitByVehicle(document: InvoiceContent, channel: string): RevenueEntry[] {
  const { lines, margin } = document;
  // The net amount of a margin-scheme line still contains the VAT on its margin.
  const marginVatShares = allocateCents(
    margin.vatCents,
    lines.map((line) => (line.treatment === "margin" ? Math.abs(line.netCents) : 0)),
  );
  const lineAmounts = lines.map(({ vehicleId, netCents }, index) => ({
    vehicleId,
    netCents: netCents - (marginVatShares[index] ?? 0),
  }));
  const shippingCents = document.netCents - sumBy(lines, (line) => line.netCents);
  return [...lineAmounts, { vehicleId: null, netCents: shippingCents }]
    .filter((amount) => amount.netCents !== 0)
    .map((amount) => ({ ...amount, month: getMonth(document.issueDate), channel }));
}

interface RevenueSources {
  company: Company;
  order: Order;
  /** Every invoice and credit note of the order. */
  invoices: Invoice[];
  parts: Map<string, Part>;
}

/**
 * Returns an order's revenue: its issued invoices and credit notes, each on its issue date.
 * A shipped order that has none counts as if it had been invoiced on its shipping date.
 */
export function getRevenueEntries({ invoices, ...records }: RevenueSources): RevenueEntry[] {
  const { channel, shippedAt } = records.order;
  const issuedInvoices = invoices.filter((invoice) => invoice.state !== "draft");
  if (issuedInvoices.length > 0) {
    return issuedInvoices.flatMap((invoice) => splitByVehicle(invoice, channel));
  }
  if (!shippedAt) return [];
  const invoiceRecords = { ...records, settings: DEFAULT_INVOICING_SETTINGS, customer: null };
  return splitByVehicle(buildInvoiceContent(invoiceRecords, {}, shippedAt), channel);
}
