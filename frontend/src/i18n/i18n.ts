// Hermes has no Intl.PluralRules, which i18next requires.
import "intl-pluralrules";

import type { ErrorDetails } from "@bielora/core/common/errors";
import { isLanguage, type Language, LANGUAGES, LOCALES } from "@bielora/core/common/language";
import { getLocales } from "expo-localization";
import { createInstance, type ResourceLanguage } from "i18next";
import { initReactI18next } from "react-i18next";
import { Platform } from "react-native";

import { CATALOGS } from "./catalogs";

export function getDeviceLanguage(): Language {
  return (
    getLocales()
      .map((locale) => locale.languageCode)
      .find(isLanguage) ?? "en"
  );
}

/** Merges the `errors` block of every area into one namespace, keyed by error code. */
function buildResources(language: Language): ResourceLanguage {
  const translation = CATALOGS[language];
  const errorBlocks = Object.values<object>(translation).map((area) =>
    "errors" in area ? area.errors : {},
  );
  return { translation, errors: Object.assign({}, ...errorBlocks) };
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: Object.fromEntries(
    LANGUAGES.map((language) => [LOCALES[language], buildResources(language)]),
  ),
  lng: LOCALES[getDeviceLanguage()],
  fallbackLng: LOCALES.en,
  initAsync: false,
  // React renders interpolated values as text, so HTML escaping would only corrupt them.
  interpolation: { escapeValue: false },
});

export function setLanguage(language: Language): void {
  if (i18n.language !== LOCALES[language]) void i18n.changeLanguage(LOCALES[language]);
  if (Platform.OS === "web") document.documentElement.lang = LOCALES[language];
}

export function translateError({ code, params }: ErrorDetails): string {
  return i18n.t(code, { ns: "errors", replace: params });
}
