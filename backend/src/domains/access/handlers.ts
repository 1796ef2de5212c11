import type { accessContract } from "@bielora/core/access/contract";

import { syncClaims } from "./membership";
import type { Handlers } from "../../auth/context";

export const accessHandlers: Handlers<typeof accessContract> = {
  refreshClaims: (context) => syncClaims(context, context.user.uid),
};
