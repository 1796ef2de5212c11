import type { ordersContract } from "@bielora/core/orders/contract";

import type { Handlers } from "../../auth/context";

export const ordersHandlers: Handlers<typeof ordersContract> = {};
