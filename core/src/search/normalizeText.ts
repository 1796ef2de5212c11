import { union } from "es-toolkit";

const NON_ASCII = /[\u0080-\uffff]/;
const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Letters that Unicode decomposition does not reduce to ASCII. */
const TRANSLITERATIONS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ı: "i",
};
const TRANSLITERATED_LETTERS = new RegExp(`[${Object.keys(TRANSLITERATIONS).join("")}]`, "g");

// Digits and Latin, Greek and Cyrillic letters.
const WORDS = /[a-z0-9\u0370-\u052f]+/g;
const SEPARATORS = /[^a-z0-9\u0370-\u052f\n]+/g;

function foldText(text: string): string {
  const lowercase = text.toLowerCase();
  if (!NON_ASCII.test(lowercase)) return lowercase;
  return lowercase
    .normalize("NFD")
    .replace(COMBINING_MARKS, "")
    .replace(TRANSLITERATED_LETTERS, (letter) => TRANSLITERATIONS[letter] ?? letter);
}

/** Splits `text` into lowercase words without accents. */
export function tokenizeText(text: string): string[] {
  return foldText(text).match(WORDS) ?? [];
}

/** Keeps only lowercase letters, digits and line breaks: "1K0 615-301" becomes "1k0615301". */
export function compactText(text: string): string {
  return foldText(text).replace(SEPARATORS, "");
}

/**
 * Like `tokenizeText`, but punctuation does not split a code that contains a digit: "Bin A-12-3"
 * gives "bin" and "a123".
 */
export function tokenizeKeepingCodes(text: string): string[] {
  return text
    .split(/\s+/)
    .flatMap((segment) => (/\d/.test(segment) ? [compactText(segment)] : tokenizeText(segment)));
}

/** Returns the tokens of both tokenizers, so that a query finds `text` through either. */
export function getIndexedWords(text: string): string[] {
  return union(tokenizeText(text), tokenizeKeepingCodes(text));
}
