import { getCalendarDate } from "@bielora/core/common/calendar";

import { useSession } from "../../../hooks/useSession";

/** The current calendar date in the company's time zone. */
export function useToday(): string {
  return getCalendarDate(new Date(), useSession().company.timeZone);
}
