import { DomainError, type ErrorCode, getErrorDetails } from "@bielora/core/common/errors";
import { type CallableName, CONTRACTS } from "@bielora/core/contracts";
import { mapValues } from "es-toolkit";
import {
  type CallableOptions,
  type CallableRequest,
  type FunctionsErrorCode,
  HttpsError,
  type HttpsFunction,
  onCall,
} from "firebase-functions/https";

import type { TokenClaims } from "../auth/context";
import { getClientIpAddress } from "../auth/ipAddress";
import type { Dependencies, DependenciesProvider } from "../dependencies";
import { withBodyLimits } from "./callableBody";
import { dispatchOperation } from "./dispatchOperation";

const STATUS_BY_ERROR_CODE: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  unauthenticated: "unauthenticated",
  "permission-denied": "permission-denied",
  "not-found": "not-found",
  "invalid-input": "invalid-argument",
  "rate-limited": "resource-exhausted",
  "server-busy": "aborted",
};

/** For requests that hold thousands of records. By default, 80 requests share one instance. */
const BULK_OPTIONS = { memory: "2GiB", concurrency: 20 } as const;

/** For requests that wait for a lock and then for several provider calls. The default is 60 s. */
const PROVIDER_OPTIONS = { timeoutSeconds: 300 };

const OPTIONS_BY_CALLABLE: Partial<Record<CallableName, CallableOptions>> = {
  catalogue: PROVIDER_OPTIONS,
  channels: PROVIDER_OPTIONS,
  invoices: { ...BULK_OPTIONS, ...PROVIDER_OPTIONS },
  offline: BULK_OPTIONS,
  transfer: BULK_OPTIONS,
  waste: BULK_OPTIONS,
};

function getTokenClaims({ auth }: CallableRequest): TokenClaims | null {
  if (!auth) return null;
  return {
    userId: auth.uid,
    authTime: auth.token.auth_time,
    signInProvider: auth.token.firebase.sign_in_provider,
    companyId: auth.token.companyId,
    role: auth.token.role,
  };
}

async function handleRequest(
  dependencies: Dependencies,
  callableName: CallableName,
  request: CallableRequest,
): Promise<unknown> {
  const context = {
    ...dependencies,
    token: getTokenClaims(request),
    ipAddress: getClientIpAddress(request.rawRequest),
  };
  try {
    return await dispatchOperation(context, callableName, request.data);
  } catch (error) {
    if (!(error instanceof DomainError)) throw error;
    const status = STATUS_BY_ERROR_CODE[error.code] ?? "failed-precondition";
    throw new HttpsError(status, error.code, getErrorDetails(error));
  }
}

export function createCallables(
  getDependencies: DependenciesProvider,
): Record<CallableName, HttpsFunction> {
  return mapValues(CONTRACTS, (_contract, callableName) =>
    withBodyLimits(
      onCall(OPTIONS_BY_CALLABLE[callableName] ?? {}, (request) =>
        handleRequest(getDependencies(), callableName, request),
      ),
    ),
  );
}
