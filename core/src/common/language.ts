export const LANGUAGES = ["pt", "es", "fr", "en", "de", "it"] as const;
export type Language = (typeof LANGUAGES)[number];

export const LANGUAGE_NAMES: Record<Language, string> = {
  pt: "Português",
  es: "Español",
  fr: "Français",
  en: "English",
  de: "Deutsch",
  it: "Italiano",
};

/** The European locale used to format dates, numbers and money in each language. */
export const LOCALES: Record<Language, string> = {
  pt: "pt-PT",
  es: "es-ES",
  fr: "fr-FR",
  en: "en-GB",
  de: "de-DE",
  it: "it-IT",
};

export function isLanguage(value: unknown): value is Language {
  return LANGUAGES.some((language) => language === value);
}
