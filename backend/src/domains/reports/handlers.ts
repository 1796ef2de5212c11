import type { reportsContract } from "@bielora/core/reports/contract";

import type { Handlers } from "../../auth/context";

export const reportsHandlers: Handlers<typeof reportsContract> = {};
