import de from "./locales/de.json";
import en from "./locales/en.json";
import es from "./locales/es.json";
import fr from "./locales/fr.json";
import it from "./locales/it.json";
import pt from "./locales/pt.json";
import type { Language } from "../common/language";

export const STORE_TEXTS: Record<Language, typeof en> = { de, en, es, fr, it, pt };

export type StoreTextKey = keyof typeof en;
export type StoreTranslator = (
  key: StoreTextKey,
  params?: Record<string, string | number>,
) => string;

export function createStoreTranslator(language: Language): StoreTranslator {
  return (key, params = {}) =>
    STORE_TEXTS[language][key].replace(/{{(\w+)}}/g, (_match, name: string) =>
      String(params[name]),
    );
}
