import de from "./locales/de.json";
import en from "./locales/en.json";
import es from "./locales/es.json";
import fr from "./locales/fr.json";
import it from "./locales/it.json";
import pt from "./locales/pt.json";
import { formatFixedPoint } from "../common/decimal";
import { getDecimalSeparator } from "../common/formatters";
import type { Language } from "../common/language";

/** The texts that screens, PDFs and CSV files share. */
export type WasteTexts = typeof en;

const TEXTS: Record<Language, WasteTexts> = { de, en, es, fr, it, pt };

export function getWasteTexts(language: Language): WasteTexts {
  return TEXTS[language];
}

/** Formats tenths of a percent, always with one decimal. */
export function formatRate(rate: number, language: Language): string {
  const number = formatFixedPoint(rate, 1, getDecimalSeparator(language));
  return language === "en" ? `${number}%` : `${number}\u00A0%`;
}
