import { isErrorCode } from "@bielora/core/common/errors";
import { getIssueDetails } from "@bielora/core/common/validation";
import type { FieldError } from "react-hook-form";
import type { z } from "zod";

import { translateError } from "./i18n";

/** A form stores its errors untranslated, so that they follow a change of language. */
export function serializeIssue(issue: z.core.$ZodRawIssue): string {
  return JSON.stringify(getIssueDetails(issue));
}

/** `message` is the result of `serializeIssue`, or a schema's own error code. */
export function translateFieldError({ message }: FieldError): string {
  if (message?.startsWith("{")) return translateError(JSON.parse(message));
  return translateError({ code: isErrorCode(message) ? message : "invalid-value", params: {} });
}
