import type { customersContract } from "@bielora/core/customers/contract";

import { removeCustomer, restoreCustomer } from "./customerStatus";
import type { Handlers } from "../../auth/context";

export const customersHandlers: Handlers<typeof customersContract> = {
  removeCustomer,
  restoreCustomer,
};
