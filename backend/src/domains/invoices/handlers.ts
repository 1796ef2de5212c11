import type { invoicesContract } from "@bielora/core/invoices/contract";

import type { Handlers } from "../../auth/context";

export const invoicesHandlers: Handlers<typeof invoicesContract> = {};
