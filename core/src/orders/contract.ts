import { z } from "zod";

import { shipmentSchema } from "./order";
import type { Contract } from "../common/operation";
import { documentIdSchema } from "../common/validation";

const orderIdSchema = z.object({ orderId: documentIdSchema });

export const ordersContract = {
  confirmOrder: {
    access: "orders.manage",
    /** `version` is the one that the user saw; the call fails if the draft has changed since. */
    input: orderIdSchema.extend({ version: z.int().min(1) }),
    output: z.void(),
  },
  shipOrder: {
    access: "orders.manage",
    input: orderIdSchema.extend(shipmentSchema.shape),
    output: z.void(),
  },
  cancelOrder: { access: "orders.manage", input: orderIdSchema, output: z.void() },
  dismissOrderFlag: { access: "orders.manage", input: orderIdSchema, output: z.void() },
} satisfies Contract;
