import type { stockContract } from "@bielora/core/stock/contract";

import { allocatePrefix } from "./allocatePrefix";
import { patchParts } from "./patchParts";
import { removePart } from "./removePart";
import type { Handlers } from "../../auth/context";

export const stockHandlers: Handlers<typeof stockContract> = {
  allocatePrefix,
  patchParts,
  removePart,
};
