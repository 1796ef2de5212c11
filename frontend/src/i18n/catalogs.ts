import type { Language } from "@bielora/core/common/language";

import { de } from "./locales/de";
import { en } from "./locales/en";
import { es } from "./locales/es";
import { fr } from "./locales/fr";
import { it } from "./locales/it";
import { pt } from "./locales/pt";

/** Typed against English, so that a key missing from any language fails the type check. */
export const CATALOGS: Record<Language, typeof en> = { de, en, es, fr, it, pt };

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en; errors: Record<string, string> };
  }
}
