import type { DecimalSeparator } from "./decimal";
import { type Language, LOCALES } from "./language";
import { BASIS_POINTS_PER_UNIT } from "./money";

export interface Formatters {
  formatMoney(cents: number): string;
  /** Up to three fraction digits. */
  formatNumber(value: number): string;
  formatPercent(basisPoints: number): string;
  /** Takes an instant or a calendar date (`YYYY-MM-DD`). */
  formatDate(value: Date | string): string;
  formatDateTime(value: Date): string;
}

interface FormatterOptions {
  language: Language;
  currency: string;
  timeZone: string;
}

export function createFormatters({ language, currency, timeZone }: FormatterOptions): Formatters {
  const locale = LOCALES[language];
  const dateFields = { day: "2-digit", month: "2-digit", year: "numeric" } as const;
  const timeFields = { hour: "2-digit", minute: "2-digit" } as const;
  const money = new Intl.NumberFormat(locale, {
    style: "currency",
    currency,
    minimumFractionDigits: 2,
  });
  const number = new Intl.NumberFormat(locale, { maximumFractionDigits: 3 });
  const percent = new Intl.NumberFormat(locale, { style: "percent", maximumFractionDigits: 2 });
  const calendarDate = new Intl.DateTimeFormat(locale, { ...dateFields, timeZone: "UTC" });
  const zonedDate = new Intl.DateTimeFormat(locale, { ...dateFields, timeZone });
  const dateTime = new Intl.DateTimeFormat(locale, { ...dateFields, ...timeFields, timeZone });
  return {
    formatMoney: (cents) => money.format(cents / 100),
    formatNumber: (value) => number.format(value),
    formatPercent: (basisPoints) => percent.format(basisPoints / BASIS_POINTS_PER_UNIT),
    formatDate: (value) =>
      typeof value === "string" ? calendarDate.format(new Date(value)) : zonedDate.format(value),
    formatDateTime: (value) => dateTime.format(value),
  };
}

export function getDecimalSeparator(language: Language): DecimalSeparator {
  return language === "en" ? "." : ",";
}
