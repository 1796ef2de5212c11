import { LOCALES } from "@bielora/core/common/language";

import { useLanguage } from "./useLanguage";

/** Returns a function that formats a month given as `YYYY-MM`. */
export function useMonthFormatter(options: Intl.DateTimeFormatOptions): (month: string) => string {
  const format = new Intl.DateTimeFormat(LOCALES[useLanguage()], { ...options, timeZone: "UTC" });
  return (month) => format.format(new Date(`${month}-01`));
}
