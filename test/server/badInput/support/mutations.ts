import { cloneDeep } from "es-toolkit";
import { get, set } from "es-toolkit/compat";
import type { z } from "zod";

/** JSON texts by description, since `JSON.stringify` overflows the stack on the deepest ones. */
type Replacements = Record<string, string>;

const NESTING_DEPTH = 20_000;

/** No field accepts any of these. */
export const INVALID_VALUES: Replacements = {
  "long text": JSON.stringify("A".repeat(100_000)),
  "long list": JSON.stringify(Array(1001).fill({})),
  "large number": "1e308",
  fraction: "0.5",
  "nested lists": "[".repeat(NESTING_DEPTH) + "]".repeat(NESTING_DEPTH),
  "NUL character": '"a\\u0000b"',
  "unpaired surrogate": '"a\\ud800b"',
};

const VALUES_BY_TYPE: Replacements = {
  string: '"text"',
  number: "7",
  boolean: "true",
  object: '{"__proto__": {"role": "admin"}, "constructor": 1, "toString": 1}',
};

/** Valid in a free-text field, and a hazard as a key, a path segment or printed text. */
export const UNUSUAL_TEXTS = ["constructor", "__proto__", "../\u202eİß\u0301\uffff🚗"];

const EXTREME_DATES = ["0000-01-01", "9999-12-31"];
const EXTREME_NUMBERS = [0, -1, Number.MAX_SAFE_INTEGER];

export function listInvalidValues(validValue: unknown): Replacements {
  const wrongTypes = Object.entries(VALUES_BY_TYPE).filter(([type]) => type !== typeof validValue);
  return { ...INVALID_VALUES, ...Object.fromEntries(wrongTypes) };
}

/** Returns one of `listInvalidValues`, a different one for consecutive fields. */
export function sampleInvalidValue(validValue: unknown, fieldIndex: number): Replacements {
  const entries = Object.entries(listInvalidValues(validValue));
  return Object.fromEntries([entries[fieldIndex % entries.length]]);
}

/** Returns values of the right type, which a field may accept or refuse. */
export function listUnusualValues(validValue: unknown): Replacements {
  const values: unknown[] = [null];
  if (typeof validValue === "number") values.push(...EXTREME_NUMBERS);
  if (typeof validValue === "string") {
    values.push(...(/^\d{4}-\d\d-\d\d$/.test(validValue) ? EXTREME_DATES : UNUSUAL_TEXTS));
  }
  return Object.fromEntries(values.map((value) => [String(value), JSON.stringify(value)]));
}

/** Returns the path of `value` itself, which is empty, and of everything inside it. */
function listPaths(value: unknown): string[][] {
  const entries = typeof value === "object" && value !== null ? Object.entries(value) : [];
  return [[], ...entries.flatMap(([key, child]) => listPaths(child).map((path) => [key, ...path]))];
}

export interface Mutation {
  description: string;
  /** Returns the JSON text of `input` with one value replaced. */
  applyTo(input: unknown): string;
}

function replaceValue(input: unknown, path: string[], replacementJson: string): string {
  if (path.length === 0) return replacementJson;
  const template = JSON.stringify(set(cloneDeep(input), path, "PLACEHOLDER"));
  return template.replace('"PLACEHOLDER"', () => replacementJson);
}

/** Returns one mutation for each replacement of each value in `validInput`, and of the whole. */
export function listMutations(
  validInput: unknown,
  listReplacements: (validValue: unknown, fieldIndex: number) => Replacements,
): Mutation[] {
  return listPaths(validInput).flatMap((path, fieldIndex) => {
    const validValue = path.length === 0 ? validInput : get(validInput, path);
    return Object.entries(listReplacements(validValue, fieldIndex)).map(([name, json]) => ({
      description: `${path.join(".") || "input"} = ${name}`,
      applyTo: (input) => replaceValue(input, path, json),
    }));
  });
}

/** Returns those of `listMutations` that pass `schema`. */
export function listAcceptedMutations(
  schema: z.ZodType,
  validInput: unknown,
  listReplacements: (validValue: unknown) => Replacements,
): Mutation[] {
  return listMutations(validInput, listReplacements).filter(
    ({ applyTo }) => schema.safeParse(JSON.parse(applyTo(validInput))).success,
  );
}
