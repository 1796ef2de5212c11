import { z } from "zod";

import type { Contract } from "../common/operation";
import { documentIdSchema } from "../common/validation";

const customerIdSchema = z.object({ customerId: documentIdSchema });

export const customersContract = {
  removeCustomer: {
    access: "customers.manage",
    input: customerIdSchema,
    output: z.object({ status: z.enum(["archived", "deleted"]) }),
  },
  restoreCustomer: { access: "customers.manage", input: customerIdSchema, output: z.void() },
} satisfies Contract;
