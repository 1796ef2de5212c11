import type { vehiclesContract } from "@bielora/core/vehicles/contract";

import type { Handlers } from "../../auth/context";

export const vehiclesHandlers: Handlers<typeof vehiclesContract> = {};
