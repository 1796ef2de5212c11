import type { vehiclesContract } from "@bielora/core/vehicles/contract";

import { issueCertificate, recordStateCertificate } from "./certificates";
import type { Handlers } from "../../auth/context";

export const vehiclesHandlers: Handlers<typeof vehiclesContract> = {
  issueCertificate,
  recordStateCertificate,
};
