import type { offlineContract } from "@bielora/core/offline/contract";

import type { Handlers } from "../../auth/context";

export const offlineHandlers: Handlers<typeof offlineContract> = {};
