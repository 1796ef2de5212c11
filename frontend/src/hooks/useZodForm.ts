import { zodResolver } from "@hookform/resolvers/zod";
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from "react-hook-form";
import type { z } from "zod";

import { serializeIssue } from "../i18n/fieldErrors";

/** A form validated by the same core schema that the server applies. */
export function useZodForm<Values extends FieldValues>(
  schema: z.ZodType<Values, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
): UseFormReturn<Values> {
  return useForm<Values>({
    defaultValues,
    resolver: zodResolver(schema, { error: serializeIssue }),
  });
}
