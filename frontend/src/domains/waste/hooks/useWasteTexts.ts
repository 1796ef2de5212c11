import { getWasteTexts, type WasteTexts } from "@bielora/core/waste/wasteTexts";

import { useLanguage } from "../../../hooks/useLanguage";

/** The waste terms that screens share with the printed reports, in the user's language. */
export function useWasteTexts(): WasteTexts {
  return getWasteTexts(useLanguage());
}
