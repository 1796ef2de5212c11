export type DecimalSeparator = "." | ",";

/** Formats a fixed-point integer without grouping: `(8950, 2)` gives `"89.50"`. */
export function formatFixedPoint(
  value: number,
  scale: number,
  separator: DecimalSeparator = ".",
): string {
  if (scale === 0) return String(value);
  const digits = String(Math.abs(value)).padStart(scale + 1, "0");
  return `${value < 0 ? "-" : ""}${digits.slice(0, -scale)}${separator}${digits.slice(-scale)}`;
}

const NUMBER_PATTERNS: Record<DecimalSeparator, RegExp> = {
  ".": /^([-−+]?)(\d*|[1-9]\d{0,2}(?:[,\s']\d{3})+)(?:\.(\d*))?$/,
  ",": /^([-−+]?)(\d*|[1-9]\d{0,2}(?:[.\s']\d{3})+)(?:,(\d*))?$/,
};

/**
 * Parses `text` with a known decimal separator into an integer with `scale` implied decimals.
 * Returns null for malformed text and for non-zero digits beyond `scale`.
 */
export function parseFixedPoint(
  text: string,
  scale: number,
  separator: DecimalSeparator = ".",
): number | null {
  const match = NUMBER_PATTERNS[separator].exec(text.trim());
  if (!match || !/\d/.test(text)) return null;
  const [, sign, integerPart = "", fractionPart = ""] = match;
  if (/[1-9]/.test(fractionPart.slice(scale))) return null;
  const magnitude = Number(
    integerPart.replace(/\D/g, "") + fractionPart.slice(0, scale).padEnd(scale, "0"),
  );
  if (!Number.isSafeInteger(magnitude)) return null;
  return sign && sign !== "+" && magnitude !== 0 ? -magnitude : magnitude;
}

/**
 * Parses keyboard input. The other decimal separator is accepted too, because a phone's keypad
 * follows the device locale. Returns null when both readings are valid and the locale's reading
 * treats the separator as grouping ("1.250" in German), since a guess could be wrong by 1000x.
 */
export function parseTypedNumber(
  text: string,
  scale: number,
  localeSeparator: DecimalSeparator,
): number | null {
  const otherSeparator = localeSeparator === "." ? "," : ".";
  const localeValue = parseFixedPoint(text, scale, localeSeparator);
  if (!text.includes(otherSeparator)) return localeValue;
  const otherValue = parseFixedPoint(text, scale, otherSeparator);
  return localeValue !== null && otherValue !== null ? null : (localeValue ?? otherValue);
}
