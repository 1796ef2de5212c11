import { TZDate } from "@date-fns/tz";
import { lightFormat } from "date-fns/lightFormat";

/** Returns the calendar date (`YYYY-MM-DD`) of `instant` in an IANA time zone. */
export function getCalendarDate(instant: Date, timeZone: string): string {
  return lightFormat(new TZDate(instant, timeZone), "yyyy-MM-dd");
}

/** Returns the first instant of the day `dayOffset` days after `calendarDate` in `timeZone`. */
export function getStartOfDay(calendarDate: string, timeZone: string, dayOffset = 0): Date {
  const [year = 0, month = 1, day = 1] = calendarDate.split("-").map(Number);
  return new Date(new TZDate(year, month - 1, day + dayOffset, timeZone).getTime());
}
