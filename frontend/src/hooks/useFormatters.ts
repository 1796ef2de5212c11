import { createFormatters, type Formatters } from "@bielora/core/common/formatters";
import { memoize } from "es-toolkit";

import { useLanguage } from "./useLanguage";
import { useSession } from "./useSession";

// Intl formatters are slow to construct on Hermes, so all list rows share one set.
const getFormatters = memoize(createFormatters, {
  getCacheKey: (options) => JSON.stringify(options),
});

/** Formats in the user's language, with the company's currency and time zone. */
export function useFormatters(): Formatters {
  const language = useLanguage();
  const { currency, timeZone } = useSession().company;
  return getFormatters({ language, currency, timeZone });
}
