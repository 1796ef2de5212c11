import { ProviderError } from "@bielora/core/channels/providerError";
import { multiplyAndRound } from "@bielora/core/common/money";
import { attempt } from "es-toolkit";
import { z } from "zod";

/** An identifier that a provider sends as a string or as a number. */
export const idSchema = z.union([z.string(), z.number()]).transform(String);

/** Optional text. A missing, null or malformed value becomes "". */
export const textSchema = idSchema.default("").catch("");

/** A decimal amount, sent as a string or as a number, in cents. */
export const centsSchema = z
  .union([z.number(), z.string().regex(/^-?\d+(\.\d+)?$/)])
  .transform((amount) => multiplyAndRound(Math.round(Number(amount) * 1e6), 1, 1e4));

/** Returns null for malformed JSON. Ignores a byte order mark, which some PHP sites prepend. */
export function parseJson(text: string): unknown {
  const [, value] = attempt((): unknown => JSON.parse(text.replace(/^\uFEFF/, "")));
  return value;
}

/** Returns one of a connection's settings or credentials, or throws if it does not match `pattern`. */
export function getRequiredValue(
  values: Record<string, string>,
  key: string,
  pattern = /^.+$/,
): string {
  const value = values[key]?.trim() ?? "";
  if (!pattern.test(value)) throw new ProviderError("provider-settings-incomplete", { field: key });
  return value;
}

/** The `errorSchema` of providers whose error body is `{ message }`. */
export const messageSchema = z.object({ message: z.string() }).transform(({ message }) => message);
