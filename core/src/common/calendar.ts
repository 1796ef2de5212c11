import { TZDate } from "@date-fns/tz";
import { memoize } from "es-toolkit";

const DATE_FIELDS = { year: "numeric", month: "2-digit", day: "2-digit" } as const;

/** Formats as `MM/DD/YYYY`. */
const getDateFormat = memoize(
  (timeZone: string) => new Intl.DateTimeFormat("en-US", { ...DATE_FIELDS, timeZone }),
);

/** Returns the calendar date (`YYYY-MM-DD`) of `instant` in an IANA time zone. */
export function getCalendarDate(instant: Date, timeZone: string): string {
  const [month, day, year] = getDateFormat(timeZone).format(instant).split("/");
  return `${year}-${month}-${day}`;
}

/**
 * Returns the first instant of the day `dayOffset` days after `calendarDate` in `timeZone`. For the
 * server only: on Hermes, `TZDate` requires Intl polyfills that the app does not bundle.
 */
export function getStartOfDay(calendarDate: string, timeZone: string, dayOffset = 0): Date {
  const [year = 0, month = 1, day = 1] = calendarDate.split("-").map(Number);
  return new Date(new TZDate(year, month - 1, day + dayOffset, timeZone).getTime());
}
