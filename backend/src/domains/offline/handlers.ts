import type { offlineContract } from "@bielora/core/offline/contract";

import { listChanges } from "./listChanges";
import type { Handlers } from "../../auth/context";

export const offlineHandlers: Handlers<typeof offlineContract> = { listChanges };
