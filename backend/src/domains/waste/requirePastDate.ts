import { getCalendarDate } from "@bielora/core/common/calendar";
import { DomainError } from "@bielora/core/common/errors";

import type { CompanyContext } from "../../auth/context";
import { getCompanyReference, readRequired } from "../../db/references";

/** Throws `date-in-future` if `calendarDate` is after today in the company's time zone. */
export async function requirePastDate(
  context: CompanyContext,
  calendarDate: string,
): Promise<void> {
  const { timeZone } = await readRequired(getCompanyReference(context));
  if (calendarDate > getCalendarDate(context.getNow(), timeZone))
    throw new DomainError("date-in-future");
}
