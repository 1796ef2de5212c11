import type { customersContract } from "@bielora/core/customers/contract";

import type { Handlers } from "../../auth/context";

export const customersHandlers: Handlers<typeof customersContract> = {};
