import type { catalogueContract } from "@bielora/core/catalogue/contract";

import type { Handlers } from "../../auth/context";

export const catalogueHandlers: Handlers<typeof catalogueContract> = {};
