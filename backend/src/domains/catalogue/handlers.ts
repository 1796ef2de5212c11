import type { catalogueContract } from "@bielora/core/catalogue/contract";

import { disconnectProvider, selectProvider } from "./catalogueConnection";
import { getPriceHistory } from "./getPriceHistory";
import { lookUpParts } from "./lookUpParts";
import type { Handlers } from "../../auth/context";

export const catalogueHandlers: Handlers<typeof catalogueContract> = {
  lookUpParts,
  getPriceHistory,
  selectProvider,
  disconnectProvider,
};
