import { z } from "zod";

import { MAX_PATCHES_PER_REQUEST, partPatchSchema } from "./bulkChange";
import type { Contract } from "../common/operation";
import { documentIdSchema } from "../common/validation";

export const stockContract = {
  allocatePrefix: {
    access: "stock.write",
    input: z.object({}),
    output: z.object({ prefix: z.string() }),
  },
  patchParts: {
    access: "stock.write",
    input: z.object({ patches: z.array(partPatchSchema).min(1).max(MAX_PATCHES_PER_REQUEST) }),
    output: z.void(),
  },
  removePart: {
    access: "stock.write",
    input: z.object({ partId: documentIdSchema }),
    output: z.object({ status: z.enum(["archived", "deleted"]) }),
  },
} satisfies Contract;
