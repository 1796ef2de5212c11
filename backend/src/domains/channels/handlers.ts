import type { channelsContract } from "@bielora/core/channels/contract";

import type { Handlers } from "../../auth/context";

export const channelsHandlers: Handlers<typeof channelsContract> = {};
