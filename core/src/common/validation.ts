import { z } from "zod";

import { DomainError, type ErrorCode, type ErrorDetails, isErrorCode } from "./errors";

/** Zod check options whose message is an error code: `.regex(pattern, withErrorCode("…"))`. */
export function withErrorCode(code: ErrorCode): { error: string } {
  return { error: code };
}

// C0 control characters other than tab and line breaks, and unpaired surrogates.
const UNSTORABLE_CHARACTERS = /[\u0000-\u0008\u000B\u000C\u000E-\u001F\uD800-\uDFFF]/u;

export const STORABLE_TEXT_CHECK = z.refine<string>(
  (text) => !UNSTORABLE_CHARACTERS.test(text),
  withErrorCode("invalid-characters"),
);

/** Trimmed text that may be empty. Chain `.min(1)` for a required field. */
export function createTextSchema(maxLength: number): z.ZodString {
  // `abort` skips the later checks, whose patterns can overflow the stack on megabytes of text.
  return z.string().trim().max(maxLength, { abort: true }).check(STORABLE_TEXT_CHECK);
}

/** A Firestore document id that is safe as a single path segment. */
export const documentIdSchema = z.string().regex(/^(?!__)[\w~-]{1,300}$/);

export const MAX_AMOUNT_CENTS = 999_999_999;
export const amountCentsSchema = z.int().min(0).max(MAX_AMOUNT_CENTS);

export const vatRateBpsSchema = z.int().min(0).max(9_999);

export const calendarDateSchema = z.iso.date(withErrorCode("invalid-date"));

export const optionalEmailSchema = createTextSchema(254)
  .toLowerCase()
  .refine(
    (text) => text === "" || z.email().safeParse(text).success,
    withErrorCode("invalid-email"),
  );

export const emailSchema = optionalEmailSchema.min(1);

export const addressSchema = z.object({
  street: createTextSchema(200),
  postcode: createTextSchema(20),
  city: createTextSchema(100),
});
export type Address = z.infer<typeof addressSchema>;

export const EMPTY_ADDRESS: Address = { street: "", postcode: "", city: "" };

/** Maps a zod issue to a translatable error. */
export function getIssueDetails(issue: z.core.$ZodIssue | z.core.$ZodRawIssue): ErrorDetails {
  if (isErrorCode(issue.message)) return { code: issue.message, params: {} };
  if (issue.code === "too_small") {
    const params = { minimum: Number(issue.minimum) };
    if (issue.origin === "number" || issue.origin === "int") {
      return { code: "number-too-small", params };
    }
    return { code: params.minimum === 1 ? "required" : "text-too-short", params };
  }
  if (issue.code === "too_big") {
    const params = { maximum: Number(issue.maximum) };
    if (issue.origin === "string") return { code: "text-too-long", params };
    return { code: issue.origin === "array" ? "too-many-items" : "number-too-large", params };
  }
  if (Number.isNaN(issue.input)) return { code: "invalid-number", params: {} };
  const isEmpty = (issue.input ?? "") === "";
  return { code: isEmpty ? "required" : "invalid-value", params: {} };
}

/** Parses `value`, or throws `invalid-input` with the path of the first invalid field. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  value: unknown,
): z.output<Schema> {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const field = result.error.issues[0]?.path.join(".") ?? "";
  throw new DomainError("invalid-input", { field });
}
