import type { wasteContract } from "@bielora/core/waste/contract";

import type { Handlers } from "../../auth/context";

export const wasteHandlers: Handlers<typeof wasteContract> = {};
