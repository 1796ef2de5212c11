import type { transferContract } from "@bielora/core/transfer/contract";

import { exportPage } from "./exportPage";
import { importCustomers } from "./importCustomers";
import { importParts } from "./importParts";
import { importVehicles } from "./importVehicles";
import type { Handlers } from "../../auth/context";

export const transferHandlers: Handlers<typeof transferContract> = {
  exportPage,
  importRows(context, batch) {
    if (batch.entity === "parts") return importParts(context, batch);
    if (batch.entity === "vehicles") return importVehicles(context, batch);
    return importCustomers(context, batch);
  },
};
