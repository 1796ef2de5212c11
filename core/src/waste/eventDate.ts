import type { z } from "zod";

import { calendarDateSchema, withErrorCode } from "../common/validation";

/** The calendar date of a physical event. Rejects a year typed with two digits. */
export const eventDateSchema = calendarDateSchema.regex(/^(19|20)/, withErrorCode("invalid-date"));

/** An event date that is not after `today` and not before the vehicle's `entryDate`. */
export function createPastDateSchema(today: string, entryDate = ""): z.ZodType<string, string> {
  return eventDateSchema
    .refine((date) => date <= today, withErrorCode("date-in-future"))
    .refine((date) => date >= entryDate, withErrorCode("date-before-entry"));
}

export function getEventYear(calendarDate: string): number {
  return Number(calendarDate.slice(0, 4));
}
