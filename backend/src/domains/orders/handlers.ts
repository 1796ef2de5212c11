import type { ordersContract } from "@bielora/core/orders/contract";

import { completeCounterSale } from "./completeCounterSale";
import { cancelOrder, confirmOrder, dismissOrderFlag, shipOrder } from "./orderActions";
import type { Handlers } from "../../auth/context";

export const ordersHandlers: Handlers<typeof ordersContract> = {
  confirmOrder,
  shipOrder,
  cancelOrder,
  dismissOrderFlag,
  completeCounterSale,
};
