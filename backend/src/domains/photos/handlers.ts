import type { photosContract } from "@bielora/core/photos/contract";

import type { Handlers } from "../../auth/context";

export const photosHandlers: Handlers<typeof photosContract> = {};
