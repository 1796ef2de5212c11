import type { z } from "zod";

import type { Permission } from "../access/permissions";

/** `public` needs no ID token; `authenticated` needs a token but no company membership. */
export type OperationAccess = "public" | "authenticated" | Permission;

export interface Operation {
  access: OperationAccess;
  /** Validated on the server before the handler runs. The callable protocol sends `undefined` as `null`. */
  input: z.ZodType;
  /** Declares the result type only (`z.custom<T>()` is enough). Results must be JSON: no `Date`. */
  output: z.ZodType;
}

export type Contract = Record<string, Operation>;

export type OperationInput<T> = T extends Operation ? z.input<T["input"]> : never;
export type OperationOutput<T> = T extends Operation ? z.output<T["output"]> : never;
