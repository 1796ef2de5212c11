import type { z } from "zod";

/** Parses deployment settings, or throws an error that names every missing or invalid one. */
export function parseSettings<Schema extends z.ZodType>(
  schema: Schema,
  environment: unknown,
): z.output<Schema> {
  const result = schema.safeParse(environment);
  if (result.success) return result.data;
  const names = new Set(result.error.issues.map((issue) => issue.path.join(".")));
  throw new Error(`Missing or invalid settings: ${[...names].join(", ")}`);
}
