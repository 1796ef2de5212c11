import { PART_CONDITIONS } from "@bielora/core/stock/part";
import { PART_GROUPS } from "@bielora/core/stock/partTypes";
import { z } from "zod";

const textSchema = z
  .string()
  .trim()
  .transform((text) => text.slice(0, 200))
  .catch("");

/** The query string of the parts list. A malformed parameter counts as absent. */
export const listQuerySchema = z.object({
  q: textSchema,
  make: textSchema,
  model: textSchema,
  group: z.enum([...PART_GROUPS, ""]).catch(""),
  condition: z.enum([...PART_CONDITIONS, ""]).catch(""),
  sort: z.enum(["price", ""]).catch(""),
  page: z.coerce.number().int().min(1).catch(1),
});
export type ListQuery = z.infer<typeof listQuerySchema>;

export function getListPath({ page = 1, ...filters }: Partial<ListQuery>): string {
  const parameters = new URLSearchParams(Object.entries(filters).filter(([, value]) => value));
  if (page > 1) parameters.set("page", String(page));
  return parameters.size > 0 ? `/parts?${parameters}` : "/parts";
}
