import { deburr, once, range, uniq } from "es-toolkit";

import { type Cell, getCellText } from "./table";
import { normalizeTerm } from "./vocabularies";
import { getCalendarDate } from "../../common/calendar";
import { DomainError } from "../../common/errors";
import { LOCALES } from "../../common/language";
import { calendarDateSchema } from "../../common/validation";

export type DateOrder = "dayFirst" | "monthFirst";

type DateParts = [year: number, month: number, day: number];

const MAX_DATE_LENGTH = 60;
const TIME_SUFFIX = /(T|,?\s+)\d{1,2}:\d{2}.*$/i;
const YEAR_FIRST_PATTERN = /^(\d{4})(?:[-/.](\d{1,2})[-/.](\d{1,2})|(\d{2})(\d{2}))$/;
const YEAR_LAST_PATTERN = /^(\d{1,2})([-/. ]) ?(\d{1,2})[-/. ] ?(\d{4}|\d{2})\b/;
const UTC_TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT[\d:.]+(Z|\+00:00)$/;

/** A spreadsheet's serial number of a day from 1954 to 2064. */
const SERIAL_PATTERN = /^[2-5]\d{4}([.,]\d+)?$/;

/** A two-digit year from this value on is in the 1900s. */
const CENTURY_PIVOT = 70;

const listMonthNames = once((): [name: string, month: number][] => [
  ["mrz", 3],
  ...Object.values(LOCALES).flatMap((locale) => {
    const formatter = new Intl.DateTimeFormat(locale, { month: "long", timeZone: "UTC" });
    return range(12).map((index): [string, number] => [
      normalizeTerm(formatter.format(Date.UTC(2000, index, 15))),
      index + 1,
    ]);
  }),
]);

/** Accepts a full or abbreviated month name in any of the six languages. */
function findMonth(word: string): number | undefined {
  const matches = listMonthNames().filter(([name]) => name.startsWith(word));
  const months = uniq(matches.map(([, month]) => month));
  return months.length === 1 ? months[0] : undefined;
}

function splitNamedDate(text: string): DateParts | null {
  const words = deburr(text.toLowerCase()).match(/[a-z]{3,}/g) ?? [];
  // A weekday comes before the month and can look like one, as "mar" does in Spanish.
  const month = words.map(findMonth).findLast((candidate) => candidate !== undefined);
  const [first, second, ...rest] = (text.match(/\d+/g) ?? []).map(Number);
  if (!month || first === undefined || second === undefined || rest.length > 0) return null;
  return first > 31 ? [first, month, second] : [second, month, first];
}

/** Returns the order that `text` proves, or null if it fits both orders. */
export function detectDateOrder(text: string): DateOrder | null {
  const [, first, separator, second] = YEAR_LAST_PATTERN.exec(text) ?? [];
  if (Number(second) > 12) return "monthFirst";
  // No convention writes the month first with dots.
  return Number(first) > 12 || separator === "." ? "dayFirst" : null;
}

/** Spreadsheets count days from 1899-12-30. Returns midnight UTC of the day. */
function convertSerialToDate(serial: number): Date {
  return new Date(Date.UTC(1899, 11, 30 + Math.floor(serial)));
}

/** A program that stores local midnight in UTC writes the previous day's date. */
function removeTime(text: string, timeZone: string): string {
  const isUtcTimestamp = UTC_TIMESTAMP_PATTERN.test(text) && !Number.isNaN(Date.parse(text));
  return isUtcTimestamp ? getCalendarDate(new Date(text), timeZone) : text.replace(TIME_SUFFIX, "");
}

function splitDate(text: string, dateOrder: DateOrder | null): DateParts | null {
  if (SERIAL_PATTERN.test(text)) {
    const date = convertSerialToDate(parseInt(text, 10));
    return [date.getUTCFullYear(), date.getUTCMonth() + 1, date.getUTCDate()];
  }
  const yearFirst = YEAR_FIRST_PATTERN.exec(text);
  if (yearFirst) return yearFirst.slice(1).filter(Boolean).map(Number) as DateParts;

  const yearLast = YEAR_LAST_PATTERN.exec(text);
  if (yearLast?.[0] !== text) return splitNamedDate(text);
  const [, first = 0, , second = 0, year = 0] = yearLast.map(Number);
  const order = detectDateOrder(text) ?? dateOrder;
  if (!order && first !== second) throw new DomainError("import-ambiguous-date");
  return order === "monthFirst" ? [year, first, second] : [year, second, first];
}

function formatDateParts([year, month, day]: DateParts): string {
  const century = year < CENTURY_PIVOT ? 2000 : 1900;
  const fullYear = year < 100 ? century + year : year;
  return [fullYear, month, day].map((part) => String(part).padStart(2, "0")).join("-");
}

/** Parses a cell into a calendar date (`YYYY-MM-DD`). A time of day is dropped. */
export function parseDateCell(cell: Cell, dateOrder: DateOrder | null, timeZone: string): string {
  const text = removeTime(getCellText(cell).slice(0, MAX_DATE_LENGTH), timeZone);
  const parts = splitDate(text, dateOrder);
  const date = parts && calendarDateSchema.safeParse(formatDateParts(parts)).data;
  if (!date) throw new DomainError("import-not-a-date");
  return date;
}
