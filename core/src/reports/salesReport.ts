import { orderBy, range, sum, sumBy, uniq } from "es-toolkit";

import type { SalesMonth } from "./revenue";

const REPORT_MONTH_COUNT = 12;

/** The number of calendar years, the current one included, that reports can show. */
export const MAX_REPORT_YEARS = 6;

/** Returns the month (`YYYY-MM`) that is `offset` months after `month`. */
function addMonths(month: string, offset: number): string {
  const date = new Date(`${month}-01T00:00:00Z`);
  date.setUTCMonth(date.getUTCMonth() + offset);
  return date.toISOString().slice(0, month.length);
}

/** An inclusive range of months (`YYYY-MM`). */
export interface ReportPeriod {
  firstMonth: string;
  lastMonth: string;
}

export function getPeriodEndingIn(lastMonth: string): ReportPeriod {
  return { firstMonth: addMonths(lastMonth, 1 - REPORT_MONTH_COUNT), lastMonth };
}

interface SalesReport {
  netCents: number;
  /** Every month of the period, oldest first. */
  months: { month: string; netCents: number }[];
  /** Largest first. */
  channels: { channel: string; netCents: number }[];
}

export function buildSalesReport(salesMonths: SalesMonth[], period: ReportPeriod): SalesReport {
  const periodMonths = range(REPORT_MONTH_COUNT).map((offset) => {
    const month = addMonths(period.firstMonth, offset);
    const stored = salesMonths.find((salesMonth) => salesMonth.month === month);
    return { month, netCentsByChannel: stored?.netCentsByChannel ?? {} };
  });
  const months = periodMonths.map(({ month, netCentsByChannel }) => ({
    month,
    netCents: sum(Object.values(netCentsByChannel)),
  }));
  const channelIds = uniq(periodMonths.flatMap((month) => Object.keys(month.netCentsByChannel)));
  const channels = channelIds.map((channel) => ({
    channel,
    netCents: sumBy(periodMonths, (month) => month.netCentsByChannel[channel] ?? 0),
  }));
  return {
    netCents: sumBy(months, (month) => month.netCents),
    months,
    channels: orderBy(channels, ["netCents"], ["desc"]),
  };
}
