import { compact } from "es-toolkit";

/** Limits `text` to `maxLength` UTF-16 code units without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text
    .slice(0, maxLength)
    .replace(/[\uD800-\uDBFF]$/, "")
    .trimEnd();
}

export function joinNonEmpty(parts: (string | null | undefined)[], separator: string): string {
  return compact(parts).join(separator);
}

/** Splits into lower-case words without diacritics: "Citroën C4" gives ["citroen", "c4"]. */
export function splitWords(text: string): string[] {
  return (
    text
      .normalize("NFD")
      .replace(/\p{M}/gu, "")
      .toLowerCase()
      .match(/[\p{L}\p{N}.]+/gu) ?? []
  );
}

const BRAND_ALIASES = new Map([
  ["vw", "volkswagen"],
  ["mercedes", "mercedes benz"],
]);

function normalizeBrand(brand: string): string {
  const name = splitWords(brand).join(" ");
  return BRAND_ALIASES.get(name) ?? name;
}

export function isSameBrand(left: string, right: string): boolean {
  return normalizeBrand(left) === normalizeBrand(right);
}
