import type { transferContract } from "@bielora/core/transfer/contract";

import type { Handlers } from "../../auth/context";

export const transferHandlers: Handlers<typeof transferContract> = {};
