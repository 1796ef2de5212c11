import { z } from "zod";

import type { Contract } from "../common/operation";

export const accessContract = {
  refreshClaims: { access: "authenticated", input: z.object({}), output: z.void() },
} satisfies Contract;
