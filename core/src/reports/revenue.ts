import { sumBy } from "es-toolkit";

import { getCalendarDate } from "../common/calendar";
import { type CompanyRecord, defineCollection } from "../common/collection";
import type { Invoice, InvoiceLine } from "../invoices/invoice";
import { allocateLineRevenue } from "../invoices/netLines";
import { computeTotals } from "../invoices/totals";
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

interface Sale {
  netCents: number;
  lines: Pick<InvoiceLine, "vehicleId" | "netCents">[];
}

function splitByVehicle(sale: Sale, calendarDate: string, channel: string): RevenueEntry[] {
  const donorLines = sale.lines.filter((line) => line.vehicleId !== null);
  const remainderCents = sale.netCents - sumBy(donorLines, (line) => line.netCents);
  return [...donorLines, { vehicleId: null, netCents: remainderCents }]
    .filter(({ netCents }) => netCents !== 0)
    .map(({ vehicleId, netCents }) => ({
      month: getMonth(calendarDate),
      channel,
      vehicleId,
      netCents,
    }));
}

function getUninvoicedSale(order: Order, partsById: Map<string, Part>): Sale {
  const totals = computeTotals(order);
  const lines = order.lines.map((line) => ({
    ...line,
    vehicleId: partsById.get(line.partId ?? "")?.vehicleId ?? null,
    sku: "",
    unitCostCents: 0,
  }));
  return { ...totals, lines: allocateLineRevenue({ ...order, ...totals, lines }) };
}

interface RevenueSources {
  order: Order;
  /** Every invoice and credit note of the order. */
  invoices: Invoice[];
  partsById: Map<string, Part>;
  timeZone: string;
}

/**
 * Returns an order's revenue: its issued invoices and credit notes, each on its issue date.
 * A shipped order that has none counts on its shipping date.
 */
export function getRevenueEntries({
  order,
  invoices,
  partsById,
  timeZone,
}: RevenueSources): RevenueEntry[] {
  const issuedInvoices = invoices.filter((invoice) => invoice.state !== "draft");
  if (issuedInvoices.length > 0) {
    return issuedInvoices.flatMap((invoice) =>
      splitByVehicle(invoice, invoice.issueDate, order.channel),
    );
  }
  if (!order.shippedAt) return [];
  const shippingDate = getCalendarDate(order.shippedAt, timeZone);
  return splitByVehicle(getUninvoicedSale(order, partsById), shippingDate, order.channel);
}
