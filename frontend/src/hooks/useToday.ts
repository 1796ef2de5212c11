import { getCalendarDate } from "@bielora/core/common/calendar";

import { useSession } from "./useSession";

/** Today's calendar date (`YYYY-MM-DD`) in the company's time zone. */
export function useToday(): string {
  return getCalendarDate(new Date(), useSession().company.timeZone);
}
