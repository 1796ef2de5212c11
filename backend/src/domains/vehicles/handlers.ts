import type { vehiclesContract } from "@bielora/core/vehicles/contract";

import { issueCertificate, recordStateCertificate } from "./certificates";
import { eraseHolder } from "./eraseHolder";
import type { Handlers } from "../../auth/context";

export const vehiclesHandlers: Handlers<typeof vehiclesContract> = {
  issueCertificate,
  recordStateCertificate,
  eraseHolder,
};
