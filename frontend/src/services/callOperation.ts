import type { OperationCaller } from "@bielora/core/contracts";
import { httpsCallable } from "firebase/functions";

import { toDomainError } from "./errors";
import { getServices } from "./services";

/** Calls one operation of a callable function. Rejects with a `DomainError`. */
export const callOperation = (async (callableName, operation, input) => {
  try {
    const result = await httpsCallable(getServices().functions, callableName)({ operation, input });
    return result.data;
  } catch (error) {
    throw toDomainError(error);
  }
}) as OperationCaller;
