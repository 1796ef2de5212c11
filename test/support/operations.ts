import type { Contract } from "@bielora/core/common/operation";
import { CONTRACTS } from "@bielora/core/contracts";

/** Every operation of every callable, so that table-driven tests cannot miss a new one. */
export const OPERATIONS = Object.entries<Contract>(CONTRACTS).flatMap(([callableName, contract]) =>
  Object.entries(contract).map(([operationName, operation]) => ({
    callableName,
    operationName,
    ...operation,
  })),
);
