import { type Language, LANGUAGES, LOCALES } from "@bielora/core/common/language";
import { useTranslation } from "react-i18next";

export function useLanguage(): Language {
  const { i18n } = useTranslation();
  return LANGUAGES.find((language) => LOCALES[language] === i18n.language) ?? "en";
}
