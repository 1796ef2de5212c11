import type { stockContract } from "@bielora/core/stock/contract";

import type { Handlers } from "../../auth/context";

export const stockHandlers: Handlers<typeof stockContract> = {};
